import type { ReactElement } from 'react';

import { PriceProof } from '@/components/ui/orders';
import { createFeeEntry, createFuelEntry } from '@/components/ui/orders/ledgerEntries';
import { Ledger } from '@/components/ui/primitives';
import type { QuoteOffer } from '@/domain/api/prices';
import { formatCents } from '@/domain/format';
import { FUEL_GRADE_LABELS } from '@/domain/model/fuel';
import { calculateHoldCents, getEstimatedLitres } from '@/domain/orders/amounts';
import type { ResolvedDraft } from '@/domain/orders/draft';
import { formatTime } from '@/domain/time';

function describeQuote({ quote, windows: [firstWindow] }: QuoteOffer): string {
  const grade = FUEL_GRADE_LABELS[quote.fuelGrade];
  return firstWindow
    ? `${grade}, fixed until ${formatTime(quote.expiresAt, firstWindow.utcOffsetMinutes)}`
    : grade;
}

export function QuoteSummary({
  offer,
  selection,
}: {
  offer: QuoteOffer;
  selection: ResolvedDraft;
}): ReactElement {
  const { quote, serviceFeeCents } = offer;
  const litres = getEstimatedLitres(selection);
  return (
    <>
      <PriceProof price={quote} litres={litres} caption={describeQuote(offer)} />
      <Ledger
        title="Estimate"
        rows={[createFuelEntry(quote.fuelGrade, litres, quote.centsPerLitre), createFeeEntry(offer)]}
        total={{
          label: 'Estimated total',
          value: formatCents(calculateHoldCents(selection, quote.centsPerLitre, serviceFeeCents)),
        }}
        note="We hold this on your card now, then charge only for the litres that go in. If the price drops before we arrive, you pay the lower one."
      />
    </>
  );
}
