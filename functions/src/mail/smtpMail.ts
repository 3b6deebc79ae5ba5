import { createTransport } from 'nodemailer';

import type { Mail } from '../providers/mail';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMail(smtpUrl: string, from: string): Mail {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, ...content }) {
      await transport.sendMail({ from, to: { name: '', address: to }, ...content });
    },
  };
}
