import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { toCall } from '@/domain/endpoints/endpoint';
import { exportsApi, importsApi } from '@/domain/endpoints/lists';
import { offsetAfter } from '@/services/clock-offset';
import { createHttp } from '@/services/http';
import { createQueue } from '@/services/queue';
import { mapStorage } from '../support/tablet-parts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const ours = (status, message) =>
  Response.json(
    { code: 'test', message },
    { status, headers: { 'x-server-time': '2027-01-12T10:00:00.000Z' } },
  );
const taps = (...keys) =>
  keys.map((key) => ({
    key,
    change: { purchase: { id: key[0] } },
    call: { method: 'POST', url: `/${key}` },
  }));

async function open({
  storage = mapStorage(),
  shopId = 'shop',
  answer = () => ours(200),
  whenPersisted = async () => undefined,
} = {}) {
  const line = { answer, asked: [] };
  const fetch = async (url, init) => line.answer(line.asked[line.asked.push(url.slice(5)) - 1], init);
  const http = createHttp({ serverUrl: '', fetch, listen: () => () => undefined });
  const queue = createQueue({
    shopId,
    storage,
    send: ({ call }) => http(call, {}),
    cacheReply: () => undefined,
    whenPersisted,
  });
  await queue.load();
  const add = (...keys) => queue.add(taps(...keys)).then(() => vi.advanceTimersByTimeAsync(0));
  return { queue, line, storage, add, items: () => queue.state.getState().items };
}

test.each([
  ['a 500', () => ours(500)],
  ['a 408', () => ours(408)],
  ['a 429', () => ours(429)],
  ['a 401', () => ours(401)],
  ['no network', () => Promise.reject(new TypeError('Network request failed'))],
  ['a Wi-Fi login page', () => new Response('<h1>Log in</h1>')],
  ['somebody else’s JSON', () => Response.json({ ok: true })],
  ['a proxy’s 404', () => Response.json({ code: 'x', message: 'Not found' }, { status: 404 })],
])('%s keeps the item, and those behind it wait', async (_, answer) => {
  const { line, add, items, storage } = await open({ answer });
  await add('a', 'b');
  expect([line.asked, items()]).toMatchObject([['a'], [{ refusal: null }, { refusal: null }]]);
  line.answer = () => ours(200);
  await vi.advanceTimersByTimeAsync(1000);
  expect([line.asked, items(), storage.held.size]).toEqual([['a', 'a', 'b'], [], 0]);
});

test('a request that hangs times out, and retries back off to one in 30 seconds', async () => {
  const hang = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const { line, add } = await open({ answer: hang });
  const start = Date.now();
  const times = [];
  await add('a');
  line.answer = () => times.push((Date.now() - start) / 1000) && ours(503);
  await vi.advanceTimersByTimeAsync(110_000);
  expect(times).toEqual([13, 15, 19, 27, 43, 73, 103]);
});

test('another 4xx moves the item to Not saved, across a restart, until it is retried or dismissed', async () => {
  const first = await open({ answer: (key) => (key === 'c' ? ours(200) : ours(409, 'Already marked')) });
  await first.add('a', 'b', 'c');
  const { queue, line, items, storage } = await open({ storage: first.storage });
  await queue.run();
  expect([line.asked, items()]).toMatchObject([[], [{ key: 'a', refusal: 'Already marked' }, { key: 'b' }]]);
  await queue.dismiss(items()[0]);
  await queue.retry(items()[0]);
  await vi.advanceTimersByTimeAsync(0);
  expect([line.asked, storage.held.size]).toEqual([['b'], 0]);
});

test('retrying a sale brings its Undo along', async () => {
  const { queue, line, add, items } = await open({ answer: () => ours(404, 'Not found') });
  await add('a', 'b', 'a-undone');
  Object.assign(line, { asked: [], answer: () => ours(200) });
  await queue.retry(items()[0]);
  await vi.advanceTimersByTimeAsync(0);
  expect(line.asked).toEqual(['a', 'a-undone']);
});

test('an item that keeps failing is counted, and setting it aside lets the rest go', async () => {
  const { queue, add, items } = await open({
    answer: (key) => (key === 'a' ? new Response('Bad gateway', { status: 502 }) : ours(200)),
  });
  await add('a', 'b');
  await vi.advanceTimersByTimeAsync(3000);
  expect(queue.state.getState().failures).toBe(3);
  await queue.setAside(items()[0]);
  await vi.advanceTimersByTimeAsync(0);
  expect(items()).toMatchObject([{ key: 'a', refusal: expect.any(String) }]);
});

test('the queue belongs to its shop, and keeps its order through a restart with the clock set back', async () => {
  const before = await open({ answer: () => ours(401) });
  await before.add('c', 'b');
  before.queue.stop();
  vi.setSystemTime(Date.now() - 3_600_000);
  expect((await open({ storage: before.storage, shopId: 'other' })).items()).toEqual([]);
  const after = await open({ storage: before.storage });
  await after.add('a');
  expect(after.line.asked).toEqual(['c', 'b', 'a']);
});

test('taps that could not all be stored are refused, and none is sent later', async () => {
  const { queue, storage, line } = await open();
  storage.beforeWrite = (kind) => {
    if (kind === 'set' && storage.held.size === 1) throw new Error('Disk full');
  };
  await expect(queue.add(taps('a', 'b'))).rejects.toThrow(/^Not saved/);
  expect([line.asked, storage.held.size]).toEqual([[], 0]);
});

test('a sent tap stays in storage until the server’s answer is stored too', async () => {
  const { add, items, storage } = await open({
    whenPersisted: () => new Promise((resolve) => setTimeout(resolve, 1000)),
  });
  await add('a');
  expect([items(), storage.held.size]).toEqual([[], 1]);
  await vi.advanceTimersByTimeAsync(1000);
  expect(storage.held.size).toBe(0);
});

test('a backlog’s replies reach the screens together, even if a later request hangs', async () => {
  const { queue, add, storage } = await open({
    answer: (key) => (key === 'd' ? new Promise(() => undefined) : ours(200)),
  });
  const shown = [];
  queue.state.subscribe(({ items }) => shown.push(items.map(({ key }) => key).join('')));
  await add('a', 'b', 'c', 'd');
  await vi.advanceTimersByTimeAsync(500);
  expect([shown, [...storage.held.keys()]]).toEqual([['abcd', 'd'], ['wagtill.queue.shop.d']]);
});

test('a file may take minutes, where any other call gets 12 seconds', async () => {
  const aborted = [];
  const fetch = (url, { signal }) => new Promise(() => (signal.onabort = () => aborted.push(url)));
  const http = createHttp({ serverUrl: '', fetch, listen: () => () => undefined });
  for (const endpoint of [exportsApi.members, importsApi.list]) void http(toCall(endpoint), {});
  await vi.advanceTimersByTimeAsync(179_000);
  expect(aborted).toEqual(['/api/imports']);
});

test('a damaged entry is reported and left where it is, and does not stop the others', async () => {
  const storage = mapStorage([['wagtill.queue.shop.broken', '{"version":1,"ke']]);
  const { add, line, queue } = await open({ storage });
  expect(queue.state.getState().unreadable).toEqual(['wagtill.queue.shop.broken']);
  await add('a');
  expect([line.asked, [...storage.held.keys()]]).toEqual([['a'], ['wagtill.queue.shop.broken']]);
});

test('the clock follows the server’s, but not a slow network', () => {
  expect(offsetAfter(0, { sentAt: 1000, heardAt: 1200, serverTime: 7_201_100 })).toBe(7_200_000);
  expect(offsetAfter(0, { sentAt: 1000, heardAt: 9000, serverTime: 1050 })).toBe(0);
});
