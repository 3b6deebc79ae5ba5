import { EventEmitter, once } from 'node:events';

import { WriteBatch } from 'firebase-admin/firestore';

import { startHttpServer } from '@/dev/launcher/network';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { pollFeed } from '@/functions/src/prices/pollFeed';
import { setUpBackend, START_TIME } from '@/test/support/backend';
import { createScenario, type Scenario } from '@/test/support/fixtures';
import { buildFeedBody } from '@/test/support/priceBuilders';

const backend = setUpBackend();
let scenario: Scenario;
let manualServer;

const buildCurrentFeed = (prices) => buildFeedBody(prices, backend.clock.now());
const listFeedAttention = () => backend.listDocuments('attention', { kind: 'feed' });

function pollReply(reply) {
  backend.feedServer.setReply(reply);
  return backend.call(scenario.admin, 'pollFeedNow');
}

async function readAverage() {
  const { quote } = await backend.call(scenario.customer, 'getQuote', {
    carParkId: scenario.carPark.id,
    fuelGrade: 'premium98',
  });
  return quote.avgCentsPerLitre;
}

/** Starts a poll, and returns it with the HTTP response that it is waiting for. */
async function startPendingPoll() {
  const requests = new EventEmitter();
  manualServer = await startHttpServer(0, (_request, response) => requests.emit('request', response));
  const poll = pollFeed({ ...backend.services, priceFeedUrl: manualServer.url });
  const [response] = await once(requests, 'request');
  return { poll, response };
}

beforeEach(async () => {
  scenario = await createScenario(backend, { stationPrices: [], cardBehaviour: null });
  await pollReply({ body: buildCurrentFeed([200, 202, 204]) });
  backend.clock.advance(30 * MINUTE_MS);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await manualServer?.close();
  manualServer = undefined;
});

test('the schedule stores the feed’s prices', async () => {
  backend.feedServer.setReply({ body: buildCurrentFeed([190, 191, 192]) });
  await backend.runSchedule('feed');
  expect(await readAverage()).toBe(191);
});

test('a station that is absent or invalid keeps its last price', async () => {
  await pollReply({ body: buildCurrentFeed([194, 999.9]) });
  expect(await readAverage()).toBe(200);
});

test('counts rejected records by cause', async () => {
  expect(await pollReply({ body: buildCurrentFeed([200, 999.9, 0, null]) })).toMatchObject({
    error: null,
    acceptedCount: 3,
    rejectedCounts: { priceOutOfRange: 6, noPrice: 3 },
  });
});

test.each([
  ['status 500', { status: 500, body: 'Oops' }, 'HTTP error 500'],
  ['HTML', { body: '<html>Maintenance</html>' }, 'HTML'],
  ['an error object', { body: { error: 'quota exceeded' } }, 'isn’t a list'],
  ['an empty list', { body: [] }, 'no usable'],
  ['truncated JSON', { body: '[{"stationId":"1","na' }, 'cut off'],
  ['no body', { status: 204, body: '' }, 'empty'],
])('%s keeps the stored prices and shows the cause', async (_description, reply, cause) => {
  expect(await pollReply(reply)).toMatchObject({
    error: expect.stringContaining(cause),
    lastSuccessAt: START_TIME,
  });
  expect(await listFeedAttention()).toMatchObject([{ detail: expect.stringContaining(cause) }]);
  expect(await readAverage()).toBe(202);
});

test('a feed that never answers is aborted by a 30 s timeout', async () => {
  const controller = new AbortController();
  const createTimeout = jest.spyOn(AbortSignal, 'timeout').mockReturnValueOnce(controller.signal);
  const { poll } = await startPendingPoll();
  controller.abort();

  expect(createTimeout).toHaveBeenCalledWith(30_000);
  expect((await poll).error).toBe('The feed didn’t answer in full within 30 seconds.');
  expect(await readAverage()).toBe(202);
});

test('a connection that drops during the body is reported', async () => {
  const { poll, response } = await startPendingPoll();
  response.write('[', () => response.destroy());
  expect((await poll).error).toContain('connection dropped');
});

test.each([
  [20_000_000, null],
  [20_000_001, 'The feed is larger than 20 MB.'],
])('a feed of %i bytes has the error %s', async (byteCount, expectedError) => {
  const body = JSON.stringify(buildCurrentFeed([200])).padEnd(byteCount);
  expect((await pollReply({ body })).error).toBe(expectedError);
});

test('a key in the feed’s URL reaches neither admins nor the logs', async () => {
  // fetch rejects a URL that holds credentials, and quotes the URL in its error.
  backend.services.priceFeedUrl = backend.feedServer.url.replace('//', '//user:feed-key@');
  const status = await backend.call(scenario.admin, 'pollFeedNow');
  expect(status.error).not.toBeNull();
  expect(JSON.stringify([status, await listFeedAttention(), backend.logs])).not.toContain('feed-key');
});

test('after 24 hours of failure, ordering is blocked', async () => {
  backend.clock.set(START_TIME + DAY_MS);
  await pollReply({ status: 500, body: '' });
  await expect(readAverage()).rejects.toMatchObject({ code: 'priceUnavailable' });
});

test('a feed that repeats old prices is stale before they expire', async () => {
  backend.clock.set(START_TIME + 12 * HOUR_MS);
  await backend.runSchedule('feed');
  expect(await listFeedAttention()).toMatchObject([{ title: 'The price feed is stale' }]);
});

test('a good poll resolves the attention item', async () => {
  await pollReply({ status: 500, body: '' });
  await pollReply({ body: buildCurrentFeed([200]) });
  expect(await listFeedAttention()).toEqual([]);
});

test('a slow failing poll does not replace the status of a later good one', async () => {
  const { poll, response } = await startPendingPoll();
  backend.clock.advance(1000);
  await pollReply({ body: buildCurrentFeed([200]) });
  response.writeHead(500).end();
  await poll;
  expect(await backend.readDocument('feedStatus', 'current')).toMatchObject({ error: null });
});

test('overlapping polls both reach the stored prices', async () => {
  const records = buildCurrentFeed([170, 172]);
  const { poll, response } = await startPendingPoll();
  backend.feedServer.setReply({ body: records.filter((record) => record.centsPerLitre === 170) });
  response.end(JSON.stringify(records.filter((record) => record.centsPerLitre === 172)));
  await Promise.all([poll, pollFeed(backend.services)]);
  expect(await readAverage()).toBe(182);
});

test('a poll of one area makes four writes, however many stations it has', async () => {
  const writeMethods = ['set', 'create', 'update', 'delete'].map((name) =>
    jest.spyOn(WriteBatch.prototype, name),
  );
  backend.feedServer.setReply({ body: buildCurrentFeed(Array(100).fill(200)) });
  await pollFeed(backend.services);
  expect(writeMethods.flatMap((method) => method.mock.calls)).toHaveLength(4);
});
