import catalogue from './coins.json';

interface Coin {
  id: string;
  symbol: string;
  name: string;
}

/** No symbol here may also be a currency's code, since a rate table lists both by ticker. */
export const COINS: readonly Coin[] = catalogue;

export const findCoin = (id: string): Coin | undefined => COINS.find((coin) => coin.id === id);

/** The whole catalogue is always asked for, so that the request says nothing of what is held. */
export function requestedCoinIds(heldIds: readonly string[]): string[] {
  const outsideCatalogue = new Set(heldIds.filter((id) => !findCoin(id)));
  return [...COINS.map(({ id }) => id).sort(), ...[...outsideCatalogue].sort()];
}

// A Turkish keyboard gives İ and ı where an English one gives I and i.
const fold = (text: string): string => text.replace(/[İı]/g, 'i').toLowerCase().replace(/\s/g, '');

/** Matches name or symbol. A coin whose symbol is the whole search comes first. */
export function searchCoins(search: string): Coin[] {
  const wanted = fold(search);
  const isExact = (coin: Coin): number => Number(fold(coin.symbol) === wanted);
  return COINS.filter(({ name, symbol }) =>
    [name, symbol].some((text) => fold(text).includes(wanted))
  ).sort((a, b) => isExact(b) - isExact(a));
}
