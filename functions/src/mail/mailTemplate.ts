import escape from 'lodash/escape';

import { DOCUMENT_COLORS, renderHtmlDocument } from '@/domain/invoices/htmlDocument';

import type { MailMessage } from '../providers/mail';

export type MailContent = Omit<MailMessage, 'to'>;

/** Every field is plain text. */
interface MailText {
  subject: string;
  heading: string;
  paragraphs: string[];
  /** Text for the reader to copy, shown in a box after the paragraphs. */
  callout?: { text: string; isCode: boolean };
}

function renderCallout({ text, isCode }: NonNullable<MailText['callout']>): string {
  const codeStyle = isCode ? 'font-size:32px;font-weight:700;letter-spacing:6px;text-align:center' : '';
  return `<p style="margin:20px 0 0;padding:16px;border-radius:12px;background:${DOCUMENT_COLORS.tint};${codeStyle}">${escape(text)}</p>`;
}

export function renderMail({ subject, heading, paragraphs, callout }: MailText): MailContent {
  const bodyHtml = [
    `<h1 style="margin:24px 0 12px;font-size:22px">${escape(heading)}</h1>`,
    ...paragraphs.map((paragraph) => `<p style="margin:0 0 12px">${escape(paragraph)}</p>`),
    callout ? renderCallout(callout) : '',
  ].join('\n');
  return {
    subject,
    text: [heading, ...paragraphs, callout?.text].filter(Boolean).join('\n\n'),
    html: renderHtmlDocument(subject, bodyHtml),
  };
}
