import { createTransport } from 'nodemailer';
import { startMailServer, type MailServer } from '@/dev/launcher/mailServer';
import { getLocalUrl } from '@/dev/launcher/ports';

let mailServer: MailServer;

beforeAll(async () => {
  mailServer = await startMailServer({ smtpPort: 0, inboxPort: 0 });
});
afterAll(() => mailServer.close());

test('the inbox page escapes markup in subjects and bodies', async () => {
  const markup = '"><script>alert(1)</script>';
  const envelope = { from: 'sender@brimful.test', to: 'recipient@brimful.test', subject: markup };
  const transport = createTransport(mailServer.smtpUrl);
  await transport.sendMail({ ...envelope, text: markup });
  await transport.sendMail({ ...envelope, html: markup });

  const page = await (await fetch(getLocalUrl(mailServer.inboxPort))).text();

  expect(page).toContain('&lt;script&gt;');
  expect(page).not.toContain('<script>');
});
