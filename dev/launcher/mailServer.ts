import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { renderInboxPage } from './inboxPage';
import type { Service } from './lifecycle';
import { startHttpServer } from './network';
import { LOOPBACK_HOST } from './ports';

export interface ReceivedMessage {
  /** The envelope's recipients, which include any Cc and Bcc. */
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  headerLines: string[];
  attachments: { filename: string; contentType: string; content: string }[];
  receivedAt: number;
}

export interface MailServer extends Service {
  smtpPort: number;
  inboxPort: number;
  smtpUrl: string;
  /** Oldest first. A message is listed before its sender gets the SMTP acknowledgement. */
  messages: ReceivedMessage[];
}

/**
 * Starts an SMTP server that keeps what it receives. On `inboxPort`, `/` is the inbox page,
 * `GET /messages` lists the messages and `DELETE /messages` clears them. A port of 0 selects any free port.
 */
export async function startMailServer(ports: { smtpPort: number; inboxPort: number }): Promise<MailServer> {
  const messages: ReceivedMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      simpleParser(stream).then((mail) => {
        messages.push(toReceivedMessage(mail, session));
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  await once(smtpServer.listen(ports.smtpPort, LOOPBACK_HOST), 'listening');
  const smtpPort = (smtpServer.server.address() as AddressInfo).port;

  const inboxServer = await startHttpServer(ports.inboxPort, (request, response) => {
    if (request.url !== '/messages') {
      response.setHeader('content-type', 'text/html; charset=utf-8').end(renderInboxPage(messages));
      return;
    }
    if (request.method === 'DELETE') messages.length = 0;
    response.setHeader('content-type', 'application/json').end(JSON.stringify(messages));
  });

  return {
    smtpPort,
    inboxPort: inboxServer.port,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtpPort}`,
    messages,
    close: async () => {
      await inboxServer.close();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}

function toReceivedMessage(mail: ParsedMail, session: SMTPServerSession): ReceivedMessage {
  return {
    to: session.envelope.rcptTo.map((recipient) => recipient.address),
    from: mail.from?.text ?? '',
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    headerLines: mail.headerLines.map((header) => header.line),
    attachments: mail.attachments.map(({ filename = '', contentType, content }) => ({
      filename,
      contentType,
      content: content.toString(),
    })),
    receivedAt: Date.now(),
  };
}
