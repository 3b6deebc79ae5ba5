import sumBy from 'lodash/sumBy';

import { getLocalPaymentRecords, getLocalPaymentSources } from '@/dev/functions/localPaymentRecords';
import { readQuery } from '@/functions/src/core/firestore';

/** The amounts that the processor's own books show as moved, and as still held. */
export async function readProcessorAmounts(backend) {
  const records = await readQuery(getLocalPaymentRecords(backend.db));
  const sources = await readQuery(getLocalPaymentSources(backend.db));
  const listAmounts = (type) =>
    records
      .filter((record) => record.type === type && record.result.status === 'succeeded')
      .map((record) => record.amountCents);
  const liveHolds = sources.filter(
    (source) => source.type === 'hold' && source.expiresAt > backend.clock.now(),
  );
  return {
    holds: listAmounts('hold'),
    captures: listAmounts('capture'),
    charges: listAmounts('charge'),
    refunds: listAmounts('refund'),
    heldCents: sumBy(liveHolds, 'availableCents'),
  };
}
