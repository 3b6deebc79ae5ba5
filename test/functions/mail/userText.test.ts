import { setUpBackend } from '../../support/backend';
import { registerWorkplace } from '../../support/companyFixtures';
import { createScenario, createUser, deliverOrder } from '../../support/fixtures';

const backend = setUpBackend();

async function receiveOnlyMessage() {
  await backend.runSchedule('mail');
  expect(backend.mailServer.messages).toHaveLength(1);
  return backend.mailServer.messages[0];
}

async function receiveRejection(customer, companyName) {
  const admin = await createUser(backend, { role: 'admin' });
  const company = await registerWorkplace(backend, customer, { name: companyName });
  await backend.call(admin, 'rejectCompany', { companyId: company.id, reason: companyName });
  return receiveOnlyMessage();
}

describe.each([
  ["Nguyễn O'Brien", 'Nguyễn O&#39;Brien'],
  ['<b>x</b>', '&lt;b&gt;x&lt;/b&gt;'],
  ['=1+1', '=1+1'],
])('the name %s', (name, expectedHtml) => {
  function expectNameAsText(message) {
    expect(message.text).toContain(name);
    expect(message.html).toContain(expectedHtml);
    expect(message.html).not.toContain('<b>');
  }

  test('stays text in a subject and a body', async () => {
    const message = await receiveRejection(await createUser(backend), name);
    expect(message.subject).toBe(`About your Brimful registration for ${name}`);
    expectNameAsText(message);
  });

  test('stays text in an invoice', async () => {
    await deliverOrder(await createScenario(backend, { customer: { name }, carPark: { name } }));
    expectNameAsText(await receiveOnlyMessage());
  });
});

test('a line break in a name adds no header or recipient', async () => {
  const customer = await createUser(backend);
  const message = await receiveRejection(customer, 'Acme\r\nBcc: other@example.test');
  expect(message.to).toEqual([customer.email]);
  expect(message.subject).toContain('Acme Bcc: other@example.test');
  expect(message.headerLines.filter((line) => /^bcc:/im.test(line))).toEqual([]);
});
