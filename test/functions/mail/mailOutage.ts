import { startMailServer } from '@/dev/launcher/mailServer';
import { createSmtpMail } from '@/functions/src/mail/smtpMail';

import type { Backend } from '../../support/backend';

/** Points `backend` at an SMTP server that has shut down. Returns a function that ends the outage. */
export async function startMailOutage(backend: Backend) {
  const workingMail = backend.services.mail;
  const stoppedServer = await startMailServer({ smtpPort: 0, inboxPort: 0 });
  await stoppedServer.close();
  backend.services.mail = createSmtpMail(stoppedServer.smtpUrl, 'hello@brimful.test');
  return () => {
    backend.services.mail = workingMail;
  };
}
