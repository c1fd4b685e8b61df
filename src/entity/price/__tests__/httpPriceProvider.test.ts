import { delay, http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { createHttpPriceProvider } from '../api/httpPriceProvider';
import { requestedCoinIds } from '../model/coins';

const URL = 'http://localhost:8790/prices';
const GOOD = {
  goldUsdPerOz: 2400,
  fx: { TRY: 32, EUR: 0.92, GBP: 0.79 },
  crypto: { bitcoin: 60000 },
};

const mockServer = setupServer();
beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
afterAll(() => mockServer.close());
afterEach(() => jest.useRealTimers());

function fetchFrom(resolver, { url = URL, tableKey } = {}) {
  mockServer.resetHandlers(http.get(URL, resolver));
  return createHttpPriceProvider(url, tableKey).fetchSnapshot(['bitcoin']);
}

const fetchJson = (body, options) => fetchFrom(() => HttpResponse.json(body), options);

test('a reply becomes a snapshot of decimal strings', async () => {
  const reply = {
    ...GOOD,
    crypto: { 'shiba-inu': 1.023e-7 },
    asOf: '2026-03-05T14:05:00+03:00',
    sample: true,
  };
  expect(await fetchJson(reply)).toEqual({
    fetchedAt: expect.stringMatching(/Z$/),
    asOf: '2026-03-05T11:05:00.000Z',
    sample: true,
    goldUsdPerOz: '2400',
    fx: { TRY: '32', EUR: '0.92', GBP: '0.79' },
    crypto: { 'shiba-inu': '0.0000001023' },
  });
});

test('the request adds only the fixed coin list, and its headers name no device', async () => {
  const resolver = jest.fn(() => HttpResponse.json(GOOD));
  await fetchFrom(resolver, { url: `${URL}?key=abc` });

  const { url, headers } = resolver.mock.lastCall[0].request;
  expect(url).toBe(`${URL}?key=abc&ids=${requestedCoinIds([]).join()}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'accept-language': 'en',
    'cache-control': 'no-cache, no-store',
    'user-agent': 'GoldSavings',
  });
});

test('a bad coin price costs only that coin its price', async () => {
  const crypto = {
    bitcoin: 60000,
    ethereum: 0,
    solana: 'n/a',
    tether: null,
    tron: -1,
    aave: '1e999999',
  };
  expect((await fetchJson({ ...GOOD, crypto })).crypto).toEqual({ bitcoin: '60000' });
});

test.each([
  ['no gold price', () => HttpResponse.json({ ...GOOD, goldUsdPerOz: undefined }), 'badReply'],
  ['a gold price of zero', () => HttpResponse.json({ ...GOOD, goldUsdPerOz: 0 }), 'badReply'],
  [
    'a negative rate',
    () => HttpResponse.json({ ...GOOD, fx: { ...GOOD.fx, TRY: -32 } }),
    'badReply',
  ],
  ['a time that is none', () => HttpResponse.json({ ...GOOD, asOf: 'yesterday' }), 'badReply'],
  ['a refusal with status 200', () => HttpResponse.json({ success: false }), 'badReply'],
  ['a Wi-Fi sign-in page', () => HttpResponse.html('<p>Sign in</p>'), 'badReply'],
  ['over 1 MB', () => HttpResponse.json({ ...GOOD, padding: 'x'.repeat(1_100_000) }), 'badReply'],
  ['status 429', () => HttpResponse.json(GOOD, { status: 429 }), 'rateLimited'],
  ['status 503', () => HttpResponse.json(GOOD, { status: 503 }), 'refused'],
  ['no connection', () => HttpResponse.error(), 'unreachable'],
])('%s fails the whole reply', async (_name, resolver, failure) => {
  await expect(fetchFrom(resolver)).rejects.toMatchObject({ failure });
});

test('the request is given up after ten seconds', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const onFailure = jest.fn();
  const settled = fetchFrom(() => delay('infinite')).catch(onFailure);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await settled;
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ failure: 'timeout' }));
});

describe('a rate table', () => {
  const rates = { usd: '1.25', eur: 1, Gbp: 0.8, TRY: 40, XAU: '0.0005', BTC: 0.00002, ETH: 0 };

  test('is rebased on its dollar, with gold and coins inverted', async () => {
    expect(
      await fetchJson({ date: '2026-03-05', quotes: rates }, { tableKey: 'quotes' })
    ).toMatchObject({
      asOf: '2026-03-05T23:59:59.999Z',
      goldUsdPerOz: '2500',
      fx: { TRY: '32', EUR: '0.8', GBP: '0.64' },
      crypto: { bitcoin: '62500' },
    });
  });

  test('takes its time from a timestamp before a date', async () => {
    const reply = { timestamp: 1772708700, date: '2026-03-05', rates };
    expect((await fetchJson(reply, { tableKey: 'rates' })).asOf).toBe('2026-03-05T11:05:00.000Z');
  });

  test.each(['usd', 'XAU', 'TRY'])('is refused without %s', async (ticker) => {
    const reply = { rates: { ...rates, [ticker]: undefined } };
    await expect(fetchJson(reply, { tableKey: 'rates' })).rejects.toMatchObject({
      failure: 'badReply',
    });
  });
});
