import escape from 'lodash/escape';

import type { Invoice } from '../model/invoice';
import { describeInvoice, type InvoiceDescription, type InvoiceRow } from './describeInvoice';
import { DOCUMENT_COLORS, renderHtmlDocument } from './htmlDocument';

const { text, muted, border, tint } = DOCUMENT_COLORS;

const SMALL_TEXT_STYLE = `color:${muted};font-size:13px`;
const ROW_STYLES = {
  heading: `padding:8px 0;border-bottom:2px solid ${text};font-size:13px;font-weight:700`,
  item: `padding:10px 0;border-bottom:1px solid ${border}`,
  total: 'padding:12px 0 0;font-size:20px;font-weight:700',
  gst: `padding:0;color:${muted}`,
  station: 'padding:2px 0;font-size:13px',
};

function renderTable(rowsHtml: string[]): string {
  return `<table style="width:100%;border-collapse:collapse">${rowsHtml.join('\n')}</table>`;
}

function renderRow({ label, detail, value }: InvoiceRow, style: string): string {
  const detailHtml = detail ? `<div style="${SMALL_TEXT_STYLE}">${escape(detail)}</div>` : '';
  return `<tr><td style="${style}">${escape(label)}${detailHtml}</td>
<td style="${style};padding-left:16px;text-align:right;vertical-align:top;white-space:nowrap">${escape(value)}</td></tr>`;
}

function renderFact({ label, value }: InvoiceRow): string {
  return `<tr><td style="width:130px;padding:2px 0;color:${muted};vertical-align:top">${escape(label)}</td>
<td style="padding:2px 0;font-weight:600">${escape(value)}</td></tr>`;
}

function renderPriceProof(priceProof: InvoiceDescription['priceProof']): string {
  if (!priceProof) return '';
  return `<div style="margin-top:24px;padding:16px;border:1px solid ${border};border-radius:12px;background:${tint};break-inside:avoid">
<h2 style="margin:0;font-size:16px">${escape(priceProof.title)}</h2>
<p style="margin:4px 0 8px;font-size:14px">${escape(priceProof.summary)}</p>
${renderTable(priceProof.stations.map((station) => renderRow(station, ROW_STYLES.station)))}
</div>`;
}

/** The one template for the emailed invoice and the app's PDF. */
export function renderInvoiceHtml(invoice: Invoice): string {
  const { title, sellerLines, facts, items, total, gst, notes, priceProof } = describeInvoice(invoice);
  const chargesHtml = renderTable([
    renderRow({ label: 'Description', value: 'Amount' }, ROW_STYLES.heading),
    ...items.map((item) => renderRow(item, ROW_STYLES.item)),
    renderRow(total, ROW_STYLES.total),
    renderRow(gst, ROW_STYLES.gst),
  ]);
  return renderHtmlDocument(
    `${title} ${invoice.number}`,
    `<h1 style="margin:20px 0 4px;font-size:26px">${escape(title)}</h1>
<p style="margin:0">${sellerLines.map(escape).join('<br>')}</p>
<div style="margin:20px 0">${renderTable(facts.map(renderFact))}</div>
${chargesHtml}
<p style="margin:16px 0 0;${SMALL_TEXT_STYLE}">${notes.map(escape).join('<br>')}</p>
${renderPriceProof(priceProof)}`,
  );
}
