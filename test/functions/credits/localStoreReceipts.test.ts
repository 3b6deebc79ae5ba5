import { randomUUID } from 'node:crypto';

import { refundLocalPurchase } from '@/dev/functions/localStoreReceipts';
import { encodeLocalReceipt } from '@/dev/localReceipt';
import { HOUR_MS } from '@/domain/time';

import { describeStoreReceiptsContract } from '../../contracts/storeReceiptsContract';
import { setUpBackend } from '../../support/backend';

const backend = setUpBackend();

describeStoreReceiptsContract('the local store', () => ({
  storeReceipts: backend.services.storeReceipts,
  getCurrentTime: backend.clock.now,
  async startPurchase({ isPending, ...buyer }) {
    const transactionId = randomUUID();
    const pendingUntil = isPending ? backend.clock.now() + HOUR_MS : 0;
    return { transactionId, receipt: encodeLocalReceipt({ ...buyer, transactionId, pendingUntil }) };
  },
  payPendingPurchase: async () => backend.clock.advance(HOUR_MS),
  refundPurchase: (transactionId) =>
    refundLocalPurchase(backend.db, { transactionId, refundedAt: backend.clock.now() }),
}));
