import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';

import { FEED_STATUS_ID } from '@/domain/model/collections';
import type { FeedStatus } from '@/domain/model/price';
import { parseFeed, type ParsedFeed } from '@/domain/prices/feed';
import { getFeedProblem } from '@/domain/prices/feedHealth';
import { Refusal } from '@/domain/refusal';

import { clearAttention, raiseAttention } from '../core/attention';
import { getReference, readDocument } from '../core/firestore';
import { describeError } from '../core/logger';
import type { Services } from '../core/services';
import { downloadFeed } from './downloadFeed';
import { storePrices } from './snapshots';

const ATTENTION_KEY = { kind: 'feed', subjectId: FEED_STATUS_ID } as const;

type PollResult = ParsedFeed & Pick<FeedStatus, 'error'>;

async function importFeed(services: Services): Promise<PollResult> {
  try {
    const feed = parseFeed(await downloadFeed(services.priceFeedUrl), services.clock.now());
    if (feed.records.length === 0) return { ...feed, error: 'The feed has no usable premium fuel prices.' };
    await storePrices(services, feed.records);
    return { ...feed, error: null };
  } catch (error) {
    if (error instanceof Refusal) return { records: [], rejected: [], error: error.message };
    services.logger.error('Storing feed prices failed', describeError(error));
    return { records: [], rejected: [], error: 'The feed was read, but its prices couldn’t all be saved.' };
  }
}

function buildStatus(result: PollResult, startedAt: number, previous: FeedStatus | null): FeedStatus {
  return {
    lastAttemptAt: startedAt,
    lastSuccessAt: result.error === null ? startedAt : (previous?.lastSuccessAt ?? null),
    error: result.error,
    acceptedCount: result.records.length,
    rejectedCounts: countBy(result.rejected, 'cause'),
    newestObservedAt: maxBy(result.records, 'observedAt')?.observedAt ?? previous?.newestObservedAt ?? null,
  };
}

/** A failing feed does not reject: stored prices stay, and the cause goes to the status and attention list. */
export async function pollFeed(services: Services): Promise<FeedStatus> {
  const { db, clock, logger } = services;
  const startedAt = clock.now();
  const result = await importFeed(services);
  if (result.error !== null) logger.warn('Feed poll failed', { cause: result.error });

  const reference = getReference(db, 'feedStatus', FEED_STATUS_ID);
  return db.runTransaction(async (transaction) => {
    const previous = await readDocument(reference, transaction);
    // A slow poll must not replace the status of one that started after it.
    if (previous && previous.lastAttemptAt > startedAt) return previous;

    const status = buildStatus(result, startedAt, previous);
    const problem = getFeedProblem(status, startedAt);
    transaction.set(reference, status);
    if (problem) {
      raiseAttention(services, transaction, { ...ATTENTION_KEY, ...problem, orderId: null, userId: null });
    } else {
      clearAttention(services, transaction, ATTENTION_KEY);
    }
    return status;
  });
}
