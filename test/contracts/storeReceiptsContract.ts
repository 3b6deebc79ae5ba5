import type { StorePurchase, StoreReceipts } from '@/functions/src/providers/storeReceipts';

/** Drives a store's sandbox for the adapter under test. */
export interface StoreSandbox {
  storeReceipts: StoreReceipts;
  getCurrentTime(): number;
  startPurchase(
    request: Pick<StorePurchase, 'userId' | 'bundleId'> & { isPending: boolean },
  ): Promise<{ receipt: string; transactionId: string }>;
  payPendingPurchase(transactionId: string): Promise<void>;
  refundPurchase(transactionId: string): Promise<void>;
}

const BUYER = { userId: 'buyer', bundleId: 'fills_10' };

/** What the server relies on in any `StoreReceipts` adapter. */
export function describeStoreReceiptsContract(adapterName: string, createSandbox: () => StoreSandbox) {
  describe(`${adapterName} meets the StoreReceipts contract`, () => {
    let sandbox: StoreSandbox;
    let storeReceipts: StoreReceipts;
    beforeEach(() => {
      sandbox = createSandbox();
      storeReceipts = sandbox.storeReceipts;
    });

    function buyBundle() {
      return sandbox.startPurchase({ ...BUYER, isPending: false });
    }

    test('a paid receipt names its transaction, bundle and account', async () => {
      const { receipt, transactionId } = await buyBundle();
      expect(await storeReceipts.verifyReceipt(receipt)).toEqual({
        ...BUYER,
        transactionId,
        status: 'purchased',
      });
    });

    test('verifying does not consume a receipt', async () => {
      const { receipt } = await buyBundle();
      await storeReceipts.verifyReceipt(receipt);
      expect(await storeReceipts.verifyReceipt(receipt)).toMatchObject({ status: 'purchased' });
    });

    test('two purchases of one bundle have different transaction ids', async () => {
      const first = await storeReceipts.verifyReceipt((await buyBundle()).receipt);
      const second = await storeReceipts.verifyReceipt((await buyBundle()).receipt);
      expect(first.transactionId).not.toBe(second.transactionId);
    });

    test.each(['forged', '{}', '../a/b', 'x'.repeat(20_000)])(
      'an unknown receipt is null (%#)',
      async (receipt) => {
        expect(await storeReceipts.verifyReceipt(receipt)).toBeNull();
      },
    );

    test('a pending purchase keeps its transaction id once paid', async () => {
      const { receipt, transactionId } = await sandbox.startPurchase({ ...BUYER, isPending: true });
      expect(await storeReceipts.verifyReceipt(receipt)).toMatchObject({ transactionId, status: 'pending' });
      await sandbox.payPendingPurchase(transactionId);
      expect(await storeReceipts.verifyReceipt(receipt)).toMatchObject({
        transactionId,
        status: 'purchased',
      });
    });

    test('the receipt of a refunded purchase says so', async () => {
      const { receipt, transactionId } = await buyBundle();
      await sandbox.refundPurchase(transactionId);
      expect(await storeReceipts.verifyReceipt(receipt)).toMatchObject({ status: 'refunded' });
    });

    test('the refund list holds refunded purchases only', async () => {
      const startedAt = sandbox.getCurrentTime();
      await buyBundle();
      const { transactionId } = await buyBundle();
      await sandbox.refundPurchase(transactionId);
      expect(await storeReceipts.listRefundedTransactionIds(startedAt)).toEqual([transactionId]);
    });

    test('the refund list omits refunds before `refundedSince`', async () => {
      await sandbox.refundPurchase((await buyBundle()).transactionId);
      expect(await storeReceipts.listRefundedTransactionIds(sandbox.getCurrentTime() + 1)).toEqual([]);
    });
  });
}
