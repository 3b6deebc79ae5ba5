import { randomUUID } from 'node:crypto';

import type { Payments } from '@/functions/src/providers/payments';

export interface PaymentsContractSubject {
  payments: Payments;
  /** A fresh card entry token for one of the processor's test cards. */
  createToken(behaviour: 'approves' | 'declines'): string | Promise<string>;
  expireHold(holdId: string): void | Promise<void>;
}

/** Declares the tests that every `Payments` adapter must pass. */
export function describePaymentsContract(name: string, createSubject: () => PaymentsContractSubject) {
  describe(`Payments contract: ${name}`, () => {
    const succeeded = { status: 'succeeded', paymentId: expect.any(String) };
    const declined = { status: 'declined', reason: expect.any(String) };
    let subject: PaymentsContractSubject;
    let payments: Payments;
    let customerId: string;
    let cardId: string;

    async function saveCard(behaviour) {
      const { card } = await payments.saveCard({ customerId, token: await subject.createToken(behaviour) });
      return card.id;
    }
    const buildCardRequest = (amountCents) => ({ reference: randomUUID(), customerId, cardId, amountCents });
    const buildHoldRequest = async () => ({
      reference: randomUUID(),
      holdId: (await payments.placeHold(buildCardRequest(5000))).paymentId,
    });
    const buildCaptureRequest = async (amountCents) => ({ ...(await buildHoldRequest()), amountCents });
    const buildRefundRequest = async (amountCents) => ({
      reference: randomUUID(),
      paymentId: (await payments.chargeCard(buildCardRequest(5000))).paymentId,
      amountCents,
    });

    beforeEach(async () => {
      subject = createSubject();
      payments = subject.payments;
      customerId = randomUUID();
      cardId = await saveCard('approves');
    });

    describe.each([
      ['placeHold', async () => buildCardRequest(5000)],
      ['chargeCard', async () => buildCardRequest(5000)],
      ['captureHold', () => buildCaptureRequest(5000)],
      ['releaseHold', buildHoldRequest],
      ['refundPayment', () => buildRefundRequest(5000)],
    ])('%s', (method, buildRequest) => {
      test('returns one result for a reference sent twice at once', async () => {
        const request = await buildRequest();

        const [first, second] = await Promise.all([payments[method](request), payments[method](request)]);

        expect(first).toEqual(succeeded);
        expect(second).toEqual(first);
      });

      test('can be looked up by its reference', async () => {
        const request = await buildRequest();
        expect(await payments.findResult(request.reference)).toBeNull();

        const result = await payments[method](request);

        expect(await payments.findResult(request.reference)).toEqual(result);
      });
    });

    test('a token saved twice is one card, with an id that is safe in a document path', async () => {
      const request = { customerId, token: await subject.createToken('approves') };

      const first = await payments.saveCard(request);

      expect(first.card.id).toMatch(/^[A-Za-z0-9][\w-]{0,127}$/);
      expect(await payments.saveCard(request)).toEqual(first);
    });

    test('a decline is a result that can be looked up, not an exception', async () => {
      const request = { ...buildCardRequest(5000), cardId: await saveCard('declines') };

      expect(await payments.placeHold(request)).toEqual(declined);
      expect(await payments.findResult(request.reference)).toEqual(declined);
    });

    test('a card cannot be charged for another customer', async () => {
      expect(await payments.chargeCard({ ...buildCardRequest(5000), customerId: randomUUID() })).toEqual(
        declined,
      );
    });

    test('a removed card cannot be charged, and removing it again is harmless', async () => {
      await payments.removeCard({ customerId, cardId });
      await payments.removeCard({ customerId, cardId });

      expect(await payments.chargeCard(buildCardRequest(5000))).toEqual(declined);
    });

    test('the minimum charge is 50 c', async () => {
      expect(await payments.chargeCard(buildCardRequest(49))).toEqual(declined);
      expect(await payments.chargeCard(buildCardRequest(50))).toEqual(succeeded);
    });

    test('a capture cannot exceed its hold', async () => {
      expect(await payments.captureHold(await buildCaptureRequest(5001))).toEqual(declined);
    });

    test('a hold is captured at most once', async () => {
      const request = await buildCaptureRequest(1000);
      await payments.captureHold(request);

      expect(await payments.captureHold({ ...request, reference: randomUUID() })).toEqual(declined);
    });

    test('a released hold cannot be captured', async () => {
      const request = await buildCaptureRequest(1000);
      await payments.releaseHold({ reference: randomUUID(), holdId: request.holdId });

      expect(await payments.captureHold(request)).toEqual(declined);
    });

    test('capturing an expired hold is declined with the reason holdExpired', async () => {
      const request = await buildCaptureRequest(1000);
      await subject.expireHold(request.holdId);

      expect(await payments.captureHold(request)).toEqual({ status: 'declined', reason: 'holdExpired' });
    });

    test('refunds together cannot exceed their payment', async () => {
      const request = await buildRefundRequest(3000);
      await payments.refundPayment(request);

      expect(
        await payments.refundPayment({ ...request, reference: randomUUID(), amountCents: 2001 }),
      ).toEqual(declined);
    });
  });
}
