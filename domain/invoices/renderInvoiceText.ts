import type { Invoice } from '../model/invoice';
import { describeInvoice, type InvoiceRow } from './describeInvoice';

function renderRow({ label, detail, value }: InvoiceRow): string {
  return detail ? `${label} (${detail}): ${value}` : `${label}: ${value}`;
}

/** The plain-text part of the invoice email. */
export function renderInvoiceText(invoice: Invoice): string {
  const { title, sellerLines, facts, items, total, gst, notes, priceProof } = describeInvoice(invoice);
  const sections = [
    [title, ...sellerLines],
    facts.map(renderRow),
    [...items, total, gst].map(renderRow),
    notes,
  ];
  if (priceProof)
    sections.push([priceProof.title, priceProof.summary, ...priceProof.stations.map(renderRow)]);
  return sections.map((lines) => lines.join('\n')).join('\n\n');
}
