import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

import { LIMITS } from '../limits';
import { mapGrades, type ByGrade } from '../model/fuel';
import type { FeedRecord, RejectionCause, StationPrice } from '../model/price';
import { Refusal } from '../refusal';
import { getStationIdentity, parseFeedRecord } from './feedRecord';

export interface RejectedRecord extends Pick<FeedRecord, 'stationId' | 'name'> {
  /** Zero-based index in the feed's array. */
  index: number;
  cause: RejectionCause;
}

export interface ParsedFeed {
  records: FeedRecord[];
  rejected: RejectedRecord[];
}

/** `message` is shown to admins, so it never quotes the feed's URL or body: either may hold a key. */
export function createFeedRefusal(message: string): Refusal {
  return new Refusal('providerUnavailable', message);
}

export function assertFeedSize(byteCount: number): void {
  if (byteCount > LIMITS.feedBytes) {
    throw createFeedRefusal(`The feed is larger than ${LIMITS.feedBytes / 1_000_000} MB.`);
  }
}

function parseJson(text: string): unknown {
  if (text === '') throw createFeedRefusal('The feed is empty.');
  if (text.startsWith('<')) throw createFeedRefusal('The feed is HTML or XML, not JSON.');
  try {
    return JSON.parse(text);
  } catch {
    throw createFeedRefusal('The feed is cut off, or isn’t valid JSON in UTF-8.');
  }
}

/** Throws a refusal only when `text` is not a JSON array. An invalid record is reported in `rejected`. */
export function parseFeed(text: string, now: number): ParsedFeed {
  const values = parseJson(text.trim());
  if (!Array.isArray(values)) {
    throw createFeedRefusal('The feed isn’t a list of prices. It may be an error message from the provider.');
  }
  const feed: ParsedFeed = { records: [], rejected: [] };
  values.forEach((value: unknown, index) => {
    const result = parseFeedRecord(value, now);
    if (typeof result === 'string')
      feed.rejected.push({ index, ...getStationIdentity(value), cause: result });
    else if (result) feed.records.push(result);
  });
  return feed;
}

/** One price per station and grade: the newest, then the cheaper. */
export function selectCurrentPrices(records: FeedRecord[]): ByGrade<StationPrice[]> {
  const sortedRecords = orderBy(records, ['observedAt', 'centsPerLitre'], ['desc', 'asc']);
  return mapGrades((grade) =>
    uniqBy(
      sortedRecords.filter((record) => record.grade === grade),
      'stationId',
    ),
  );
}

/** The newest price per station. At an equal time `polled` wins, as it is the provider's correction. */
export function mergePrices(stored: StationPrice[], polled: StationPrice[]): StationPrice[] {
  return uniqBy(orderBy([...polled, ...stored], 'observedAt', 'desc'), 'stationId');
}
