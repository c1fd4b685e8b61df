import { act, screen } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

import { isShown, launch, read, restartApp, see, tap, wait } from '#test/app';
import { fakePriceProvider } from '#test/fakePriceProvider';
import { aHolding, aPurchase } from '#test/records';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const RECORDS = { holdings: [aHolding()], purchases: [aPurchase()] };

const fetches = () => fakePriceProvider.fetchSnapshot.mock.calls.length;
const hoursAgo = (hours) => new Date(Date.now() - hours * HOUR).toISOString();

async function pullToRefresh() {
  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await wait();
}

async function passThrough(...states) {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  for (const state of states) act(() => listeners.forEach((listener) => listener(state)));
  await wait();
}

test('launch fetches once, and then every five minutes', async () => {
  await launch();
  await tap('tab-market', 'tab-vault', 'tab-portfolio');
  await wait(4.9 * MINUTE);
  expect(fetches()).toBe(1);
  await wait(0.1 * MINUTE);
  expect(fetches()).toBe(2);
});

test('a return to the foreground fetches once, and a glance at the Control Centre does not', async () => {
  await launch();
  await passThrough('inactive', 'active');
  expect(fetches()).toBe(1);

  await passThrough('background');
  await wait(20 * MINUTE);
  expect(fetches()).toBe(1);
  await passThrough('active');
  expect(fetches()).toBe(2);
});

test('a pull, a refresh or a retry waits for a minute since the last attempt, and says so', async () => {
  fakePriceProvider.failWith('rateLimited');
  await launch();
  await wait(20_000);
  await pullToRefresh();
  await tap('refresh', 'retry');
  expect(fetches()).toBe(1);
  expect(see('toast')).toHaveTextContent(/Try again in 40 seconds/);

  fakePriceProvider.answerWith();
  await wait(40_000);
  await pullToRefresh();
  expect(fetches()).toBe(2);
  expect(isShown('price-error')).toBe(false);
});

test.each([
  ['timeout', /took too long/],
  ['unreachable', /could not be reached/],
  ['rateLimited', /too many requests/],
  ['refused', /answered with an error/],
  ['badReply', /could not be used/],
])('after a failure (%s), values stay and the banner names the cause', async (failure, cause) => {
  await launch(RECORDS);
  fakePriceProvider.failWith(failure);
  await restartApp();
  expect(see('total')).toHaveTextContent('₺7,921.11');
  expect(see('price-error')).toHaveTextContent(cause);
});

test('every screen with values shows the failure, the time, the stale badge and the sample mark', async () => {
  fakePriceProvider.answerWith({ asOf: new Date(2020, 2, 5, 14, 5).toISOString(), sample: true });
  await launch(RECORDS);
  fakePriceProvider.failWith('unreachable');
  await restartApp();

  for (const place of ['tab-portfolio', 'tab-market', 'tab-vault', 'safe-TRY']) {
    await tap(place);
    expect(read('price-time')).toEqual(['Prices from 5 Mar 2020, 14:05']);
    expect([isShown('price-error'), isShown('price-stale')]).toEqual([true, true]);
    expect(screen.getByText('Sample prices')).toBeOnTheScreen();
  }
});

test('the stale badge appears at six hours while the screen is open', async () => {
  fakePriceProvider.answerWith({ asOf: hoursAgo(6 - 2 / 60) });
  await launch(RECORDS);
  expect(isShown('price-stale')).toBe(false);
  await wait(3 * MINUTE);
  expect([isShown('price-stale'), fetches()]).toEqual([true, 1]);
});
