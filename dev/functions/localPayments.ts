import type { Firestore, Transaction } from 'firebase-admin/firestore';
import isMatch from 'lodash/isMatch';

import type { DeclineReason, PaymentInstruction, PaymentResult } from '@/domain/model/paymentAttempt';
import { MINIMUM_CHARGE_CENTS } from '@/domain/money';
import { DAY_MS } from '@/domain/time';
import { readDocument, readDocuments } from '@/functions/src/core/firestore';
import { hashText } from '@/functions/src/core/hash';
import type { Services } from '@/functions/src/core/services';
import type { Payments, SaveCardResult } from '@/functions/src/providers/payments';

import { parseCardToken } from '../testCards';
import {
  DECLINES_BY_BEHAVIOUR,
  getLocalPaymentRecords,
  getLocalPaymentSources,
  type LocalPaymentSource,
} from './localPaymentRecords';

const HOLD_LIFETIME_MS = 7 * DAY_MS;
const SOURCE_TYPES = {
  hold: 'card',
  charge: 'card',
  capture: 'hold',
  release: 'hold',
  refund: 'payment',
} as const;

interface LocalRequest extends PaymentInstruction {
  reference: string;
  customerId?: string;
}

function findDeclineReason(
  request: LocalRequest,
  source: LocalPaymentSource,
  now: number,
): DeclineReason | null {
  const { type, amountCents, customerId = source.customerId } = request;
  if (source.type !== SOURCE_TYPES[type] || source.customerId !== customerId) return 'declined';
  if (now >= source.expiresAt) return source.type === 'hold' ? 'holdExpired' : 'expiredCard';
  const minimumCents = type === 'release' || type === 'refund' ? 0 : MINIMUM_CHARGE_CENTS;
  if (!Number.isInteger(amountCents) || amountCents < minimumCents || amountCents > source.availableCents)
    return 'declined';
  return DECLINES_BY_BEHAVIOUR[source.behaviour][type] ?? null;
}

/** A card processor for test cards. Its state is in Firestore because functions run in several processes. */
export function createLocalPayments(db: Firestore, clock: Services['clock']): Payments {
  const records = getLocalPaymentRecords(db);
  const sources = getLocalPaymentSources(db);

  function applyRequest(
    transaction: Transaction,
    request: LocalRequest,
    source: LocalPaymentSource | null,
  ): PaymentResult {
    if (!source) return { status: 'declined', reason: 'declined' };
    const reason = findDeclineReason(request, source, clock.now());
    if (reason) return { status: 'declined', reason };

    const { type, amountCents, targetId, reference } = request;
    const paymentId = `${type}_${reference}`;
    if (source.type === 'hold') transaction.update(sources.doc(targetId), { availableCents: 0 });
    if (type === 'refund')
      transaction.update(sources.doc(targetId), { availableCents: source.availableCents - amountCents });
    if (type === 'hold') {
      const expiresAt = clock.now() + HOLD_LIFETIME_MS;
      transaction.create(sources.doc(paymentId), {
        ...source,
        type: 'hold',
        availableCents: amountCents,
        expiresAt,
      });
    }
    if (type === 'capture' || type === 'charge') {
      transaction.create(sources.doc(paymentId), {
        ...source,
        type: 'payment',
        availableCents: amountCents,
        expiresAt: Infinity,
      });
    }
    return { status: 'succeeded', paymentId };
  }

  async function processRequest(request: LocalRequest): Promise<PaymentResult> {
    const recordReference = records.doc(request.reference);
    const { result, isTimeout } = await db.runTransaction(async (transaction) => {
      const [record, source] = await readDocuments(transaction, [
        recordReference,
        sources.doc(request.targetId),
      ]);
      if (record && !isMatch(record, request))
        throw new Error(`reference=${request.reference} was reused with other parameters`);
      if (record) return { result: record.result, isTimeout: false };
      const newResult = applyRequest(transaction, request, source);
      transaction.create(recordReference, { ...request, result: newResult });
      return { result: newResult, isTimeout: source?.behaviour === 'timesOut' };
    });
    if (isTimeout) throw new Error(`The processor timed out for reference=${request.reference}`);
    return result;
  }

  async function saveCard({
    customerId,
    token,
  }: {
    customerId: string;
    token: string;
  }): Promise<SaveCardResult> {
    const content = parseCardToken(token);
    if (!content) return { status: 'declined', reason: 'declined' };
    const { card, expiryMonth, expiryYear } = content;
    const expiresAt = Date.UTC(expiryYear, expiryMonth);
    if (clock.now() >= expiresAt) return { status: 'declined', reason: 'expiredCard' };

    const id = `card_${hashText(`${customerId}/${token}`).slice(0, 24)}`;
    await sources
      .doc(id)
      .set({ type: 'card', customerId, behaviour: card.behaviour, availableCents: Infinity, expiresAt });
    return {
      status: 'succeeded',
      card: { id, brand: card.brand, last4: card.number.slice(-4), expiryMonth, expiryYear },
    };
  }

  return {
    saveCard,
    async removeCard({ cardId }) {
      await sources.doc(cardId).delete();
    },
    placeHold: ({ cardId, ...request }) => processRequest({ ...request, type: 'hold', targetId: cardId }),
    captureHold: ({ holdId, ...request }) =>
      processRequest({ ...request, type: 'capture', targetId: holdId }),
    releaseHold: ({ holdId, reference }) =>
      processRequest({ reference, type: 'release', targetId: holdId, amountCents: 0 }),
    chargeCard: ({ cardId, ...request }) => processRequest({ ...request, type: 'charge', targetId: cardId }),
    refundPayment: ({ paymentId, ...request }) =>
      processRequest({ ...request, type: 'refund', targetId: paymentId }),
    findResult: async (reference) => (await readDocument(records.doc(reference)))?.result ?? null,
  };
}
