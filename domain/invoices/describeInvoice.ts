import { formatCents, formatCount, formatLitres, formatPrice } from '../format';
import { FUEL_GRADE_LABELS } from '../model/fuel';
import type { Invoice } from '../model/invoice';
import type { PriceEvidence } from '../model/price';
import { formatDate, toLocalDate } from '../time';

export interface InvoiceRow {
  label: string;
  detail?: string;
  value: string;
}

/** An invoice's wording as plain text, shared by its HTML and text forms. */
export interface InvoiceDescription {
  title: string;
  sellerLines: string[];
  facts: InvoiceRow[];
  items: InvoiceRow[];
  total: InvoiceRow;
  gst: InvoiceRow;
  notes: string[];
  priceProof: { title: string; summary: string; stations: InvoiceRow[] } | null;
}

function listFacts(invoice: Invoice): InvoiceRow[] {
  return [
    { label: 'Invoice number', value: invoice.number },
    { label: 'Date of issue', value: formatDate(toLocalDate(invoice.issuedAt, invoice.utcOffsetMinutes)) },
    { label: 'Billed to', value: invoice.customerName },
    { label: 'Number plate', value: invoice.plate },
    { label: 'Car park', value: invoice.carParkName },
  ].filter(({ value }) => value !== '');
}

function listItems({ delivery, fuelGrade, adjustments, waivedCents }: Invoice): InvoiceRow[] {
  const items: InvoiceRow[] = [];
  if (delivery) {
    items.push(
      {
        label: FUEL_GRADE_LABELS[fuelGrade],
        detail: `${formatLitres(delivery.litres)} at ${formatPrice(delivery.price.centsPerLitre)}`,
        value: formatCents(delivery.fuelCents),
      },
      {
        label: 'Service fee',
        detail: delivery.feeFromCredit ? 'Paid with a fee credit' : undefined,
        value: formatCents(delivery.serviceFeeCents),
      },
    );
  }
  for (const { description, amountCents } of adjustments) {
    items.push({ label: description, value: formatCents(amountCents) });
  }
  if (waivedCents > 0) {
    items.push({ label: 'Waived', detail: 'You won’t be charged this', value: formatCents(-waivedCents) });
  }
  return items;
}

function listNotes({ replacesNumber, awaitingApprovalCents }: Invoice): string[] {
  const notes = ['Amounts are in Australian dollars and include GST.'];
  if (replacesNumber) notes.push(`This invoice replaces ${replacesNumber}.`);
  if (awaitingApprovalCents > 0) {
    notes.push(
      `${formatCents(awaitingApprovalCents)} of the total is for extra litres, and won’t be charged until we’ve checked it.`,
    );
  }
  return notes;
}

function describePriceProof(price: PriceEvidence): InvoiceDescription['priceProof'] {
  const comparison =
    price.avgCentsPerLitre === null
      ? 'No area average was available at delivery, so this is the lower of your quote and our list price.'
      : `The average at ${formatCount(price.stations.length, 'nearby station')} was ${formatPrice(price.avgCentsPerLitre)}.`;
  return {
    title: 'Behind your price',
    summary: `Your price was ${formatPrice(price.centsPerLitre)}. ${comparison}`,
    stations: price.stations.map(({ name, distanceKm, centsPerLitre }) => ({
      label: `${name} · ${distanceKm.toFixed(1)} km`,
      value: formatPrice(centsPerLitre),
    })),
  };
}

export function describeInvoice(invoice: Invoice): InvoiceDescription {
  const { sellerName, sellerAbn, delivery } = invoice;
  return {
    title: invoice.replacesNumber ? 'Tax invoice (adjusted)' : 'Tax invoice',
    sellerLines: sellerAbn ? [sellerName, `ABN ${sellerAbn}`] : [sellerName],
    facts: listFacts(invoice),
    items: listItems(invoice),
    total: { label: 'Total', value: formatCents(invoice.totalCents) },
    gst: { label: 'GST included', value: formatCents(invoice.gstCents) },
    notes: listNotes(invoice),
    priceProof: delivery && describePriceProof(delivery.price),
  };
}
