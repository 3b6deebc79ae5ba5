import { LIMITS } from '@/domain/limits';
import { assertFeedSize, createFeedRefusal } from '@/domain/prices/feed';
import { Refusal } from '@/domain/refusal';

/** Counts decompressed bytes as they arrive, so an oversized body is never held in memory. */
async function readBody(response: Response): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  await response.body?.pipeTo(
    new WritableStream<Uint8Array>({
      write(chunk): void {
        byteCount += chunk.byteLength;
        assertFeedSize(byteCount);
        chunks.push(chunk);
      },
    }),
  );
  return Buffer.concat(chunks).toString();
}

/** Returns the feed's body, or throws a refusal that names the cause. */
export async function downloadFeed(url: string): Promise<string> {
  if (!URL.canParse(url))
    throw createFeedRefusal('The feed’s address (PRICE_FEED_URL) isn’t set or isn’t valid.');
  const signal = AbortSignal.timeout(LIMITS.feedTimeoutMs);
  try {
    const response = await fetch(url, { signal, headers: { accept: 'application/json' } });
    if (response.ok) return await readBody(response);
    await response.body?.cancel();
    throw createFeedRefusal(`The feed answered with HTTP error ${response.status}.`);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw createFeedRefusal(
      signal.aborted
        ? `The feed didn’t answer in full within ${LIMITS.feedTimeoutMs / 1000} seconds.`
        : 'The feed couldn’t be reached, or the connection dropped.',
    );
  }
}
