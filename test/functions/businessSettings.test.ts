import { setUpBackend, START_TIME } from '../support/backend';
import { createScenario, createUser, deliverOrder } from '../support/fixtures';

const backend = setUpBackend();

const SETTINGS = {
  sellerName: 'Brimful Pty Ltd',
  sellerAbn: '51 824 753 556',
  supportEmail: 'help@example.test',
  supportPhone: '1300 975 707',
  partnerBrand: 'Southern Cross',
  minimumAppVersion: '1.0.0',
};

let admin;
beforeEach(async () => {
  admin = await createUser(backend, { role: 'admin' });
});

function saveSettings(overrides = {}) {
  return backend.call(admin, 'saveBusinessSettings', {
    ...SETTINGS,
    callerAppVersion: '1.0.0',
    reason: 'First setup',
    ...overrides,
  });
}

test('ping answers without an account', async () => {
  await expect(backend.call(null, 'ping')).resolves.toEqual({ serverTime: expect.any(Number) });
});

test('the public document holds the settings and not the reason', async () => {
  await saveSettings();

  expect(await backend.readDocument('settings', 'business')).toEqual(SETTINGS);
});

test('the audit log records who changed which fields, when and why', async () => {
  await saveSettings();
  await saveSettings({ partnerBrand: 'Banksia', supportPhone: '', reason: 'New supplier' });

  expect(await backend.listDocuments('auditLog', { reason: 'New supplier' })).toMatchObject([
    { actorId: admin.id, createdAt: START_TIME, summary: 'Set support phone to none, fuel brand to Banksia' },
  ]);
});

test('saving the same settings twice logs once', async () => {
  await saveSettings();
  await saveSettings();

  expect(await backend.listDocuments('auditLog')).toHaveLength(1);
});

test.each(['51824753556', ' 51-824-753-556 ', 'ABN 51 824 753 556', '51\u00a0824\u00a0753\u00a0556'])(
  'the ABN %j is stored in its printed form',
  async (sellerAbn) => {
    await saveSettings({ sellerAbn });

    expect(await backend.readDocument('settings', 'business')).toMatchObject({ sellerAbn: '51 824 753 556' });
  },
);

test.each(['13 12 34', '(02) 5550 1234', '+61 2 5550 1234', '0491 570 006', ''])(
  'the support phone %j is accepted',
  async (supportPhone) => {
    await saveSettings({ supportPhone });

    expect(await backend.readDocument('settings', 'business')).toMatchObject({ supportPhone });
  },
);

test.each([
  ['sellerAbn', '51 824 753 557', 'That isn’t a valid ABN. Check each digit.'],
  ['sellerAbn', '51 842 753 556', 'That isn’t a valid ABN. Check each digit.'],
  ['sellerAbn', '824 753 556', 'Enter the 11 digits of the ABN.'],
  ['sellerAbn', '', 'Enter the 11 digits of the ABN.'],
  ['supportPhone', '5550 1234', 'Enter an Australian number, like 1300 123 456.'],
  ['minimumAppVersion', '1.0', 'Enter a version like 1.2.0.'],
  [
    'minimumAppVersion',
    '1.0.1',
    'That’s newer than your own app, so it would lock you out. Update yours first.',
  ],
])('%s %j is refused and nothing is stored', async (field, value, message) => {
  await expect(saveSettings({ [field]: value })).rejects.toMatchObject({
    code: 'invalidInput',
    field,
    message,
  });
  expect(await backend.readDocument('settings', 'business')).toBeNull();
});

test('versions compare by number, so a caller on 1.10.0 can require 1.9.0', async () => {
  await saveSettings({ callerAppVersion: '1.10.0', minimumAppVersion: '1.9.0' });

  expect(await backend.readDocument('settings', 'business')).toMatchObject({ minimumAppVersion: '1.9.0' });
});

test('the next invoice names the saved seller and ABN', async () => {
  await saveSettings();
  await deliverOrder(await createScenario(backend));

  expect(await backend.listDocuments('invoices')).toMatchObject([
    { sellerName: 'Brimful Pty Ltd', sellerAbn: '51 824 753 556' },
  ]);
});
