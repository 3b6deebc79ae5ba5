import { randomInt, randomUUID } from 'node:crypto';

import { FieldValue, type DocumentReference, type Firestore } from 'firebase-admin/firestore';

import { formatCount } from '@/domain/format';
import { Refusal } from '@/domain/refusal';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { addTimeToLive, getPrivateCollection, readDocument } from '../core/firestore';
import { hashText } from '../core/hash';
import { describeError } from '../core/logger';
import { consumeRateLimit } from '../core/rateLimit';
import type { Services } from '../core/services';
import { renderMail, type MailContent } from '../mail/mailTemplate';

export const CODE_POLICY = {
  lifetimeMinutes: 10,
  maxAttempts: 5,
  resendAfterSeconds: 60,
  sendsPerAddressPerHour: 5,
  /** Allows for a workplace whose staff share one IP address. */
  sendsPerCallerPerHour: 30,
} as const;

interface StoredCode {
  salt: string;
  /** Null once the code is used, or if its email was not sent. */
  codeHash: string | null;
  attemptCount: number;
  sentAt: number;
}

function getCodeReference(db: Firestore, email: string): DocumentReference<StoredCode> {
  return getPrivateCollection<StoredCode>(db, 'signInCodes').doc(hashText(email));
}

function assertResendAllowed(stored: StoredCode | null, now: number): void {
  if (!stored?.codeHash) return;
  const waitSeconds = Math.ceil(CODE_POLICY.resendAfterSeconds - (now - stored.sentAt) / 1000);
  if (waitSeconds <= 0) return;
  throw new Refusal(
    'rateLimited',
    `We’ve just sent a code. You can ask for another in ${formatCount(waitSeconds, 'second')}.`,
  );
}

function renderCodeMail(code: string): MailContent {
  return renderMail({
    subject: `${code} is your Brimful code`,
    heading: 'Your code',
    paragraphs: [
      `Enter this code in the Brimful app. It works once, for ${CODE_POLICY.lifetimeMinutes} minutes.`,
      'Don’t share it with anyone. If you didn’t ask for it, you can ignore this email.',
    ],
    callout: { text: code, isCode: true },
  });
}

/** Returns false if the code with `codeHash` was already used or replaced. */
function invalidateCode(reference: DocumentReference<StoredCode>, codeHash: string): Promise<boolean> {
  return reference.firestore.runTransaction(async (transaction) => {
    const isCurrent = (await readDocument(reference, transaction))?.codeHash === codeHash;
    if (isCurrent) transaction.update(reference, { codeHash: null });
    return isCurrent;
  });
}

/** Never looks the account up, so neither the reply nor its timing reveals whether one exists. */
export async function sendCode(services: Services, email: string, ipAddress: string): Promise<void> {
  const { db, clock, logger, mail } = services;
  const reference = getCodeReference(db, email);
  // Checked before the hourly limits as well, so that an early resend does not count towards them.
  assertResendAllowed(await readDocument(reference), clock.now());
  const message = 'Too many codes have been requested. Try again in an hour.';
  await consumeRateLimit(services, {
    key: `codeCaller:${ipAddress}`,
    maxPerHour: CODE_POLICY.sendsPerCallerPerHour,
    message,
  });
  await consumeRateLimit(services, {
    key: `codeAddress:${email}`,
    maxPerHour: CODE_POLICY.sendsPerAddressPerHour,
    message,
  });

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const salt = randomUUID();
  const codeHash = hashText(salt + code);
  await db.runTransaction(async (transaction) => {
    const sentAt = clock.now();
    assertResendAllowed(await readDocument(reference, transaction), sentAt);
    transaction.set(reference, addTimeToLive({ salt, codeHash, attemptCount: 0, sentAt }, sentAt + DAY_MS));
  });

  try {
    await mail.send({ to: email, ...renderCodeMail(code) });
  } catch (error) {
    logger.error('Sign-in code delivery failed', describeError(error));
    await invalidateCode(reference, codeHash);
    throw new Refusal('providerUnavailable', 'We couldn’t send the email. Check the address and try again.');
  }
}

/** Resolves at most once per code, and otherwise throws an `invalidCode` refusal. */
export async function consumeCode({ db, clock }: Services, email: string, code: string): Promise<void> {
  const reference = getCodeReference(db, email);
  const expiredRefusal = new Refusal('invalidCode', 'That code has expired. Ask for a new one.', 'code');
  const stored = await readDocument(reference);
  if (!stored?.codeHash || clock.now() >= stored.sentAt + CODE_POLICY.lifetimeMinutes * MINUTE_MS) {
    throw expiredRefusal;
  }

  // Counting before comparing bounds parallel guesses without the lock contention of a transaction.
  await reference.update({ attemptCount: FieldValue.increment(1) });
  const counted = await readDocument(reference);
  if (counted?.codeHash !== stored.codeHash) throw expiredRefusal;
  if (counted.attemptCount > CODE_POLICY.maxAttempts) {
    throw new Refusal('invalidCode', 'Too many tries. Ask for a new code.', 'code');
  }
  if (hashText(stored.salt + code) !== stored.codeHash) {
    throw new Refusal('invalidCode', 'That code isn’t right. Check it and try again.', 'code');
  }
  if (!(await invalidateCode(reference, stored.codeHash))) throw expiredRefusal;
}
