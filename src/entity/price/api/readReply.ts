import { z } from 'zod';

import { toAmount, type Amount } from '~/shared/money';

import { COINS } from '../model/coins';
import type { PriceSnapshot } from '../model/snapshot';

type ReplyPrices = Omit<PriceSnapshot, 'fetchedAt'>;

const price = z
  .union([z.number(), z.string().regex(/^[\d.]+$|^[\d.]+e[+-]?\d+$/i)])
  .refine((value) => Number(value) > 1e-18 && Number(value) < 1e18)
  .transform(toAmount);

const instant = z
  .date()
  .max(new Date('9999-01-01'))
  .transform((date) => date.toISOString());

/** A date without a time means the end of that UTC day. */
const isoTime = z
  .union([
    z.iso.datetime({ offset: true, local: true }),
    z.iso.date().transform((day) => `${day}T23:59:59.999Z`),
  ])
  .transform((text) => new Date(text))
  .pipe(instant);

const unixTime = z
  .union([z.number(), z.string().regex(/^\d+$/)])
  .transform((seconds) => new Date(Number(seconds) * 1000))
  .pipe(instant);

const anyEntries = z.record(z.string(), z.unknown());

const ownReply = z.object({
  goldUsdPerOz: price,
  fx: z.object({ TRY: price, EUR: price, GBP: price }),
  crypto: anyEntries.catch({}),
  asOf: isoTime.nullish(),
  sample: z.boolean().nullish(),
});

const tableEnvelope = z.looseObject({ sample: z.boolean().nullish() });
const requiredTickers = z.object({ USD: price, XAU: price, TRY: price, EUR: price, GBP: price });

/** A bad coin price costs only that coin its price. */
function goodCoinPrices(
  candidates: [id: string, value: unknown][],
  toUsd: (value: Amount) => Amount
): Record<string, string> {
  return Object.fromEntries(
    candidates.flatMap(([id, value]) => {
      const { data } = price.safeParse(value);
      return data ? [[id, toUsd(data).toFixed()]] : [];
    })
  );
}

export function readOwnReply(reply: unknown, coinIds: readonly string[]): ReplyPrices {
  const { goldUsdPerOz, fx, crypto, asOf, sample } = ownReply.parse(reply);
  return {
    asOf: asOf ?? null,
    sample: sample ?? false,
    goldUsdPerOz: goldUsdPerOz.toFixed(),
    fx: { TRY: fx.TRY.toFixed(), EUR: fx.EUR.toFixed(), GBP: fx.GBP.toFixed() },
    crypto: goodCoinPrices(
      coinIds.map((id) => [id, crypto[id]]),
      (usd) => usd
    ),
  };
}

/** Reads a table of units per base currency, by ticker. Any base will do. */
export function readRateTable(reply: unknown, tableKey: string): ReplyPrices {
  const { [tableKey]: entries, timestamp, date, sample } = tableEnvelope.parse(reply);
  const table = Object.fromEntries(
    Object.entries(anyEntries.parse(entries)).map(([ticker, rate]) => [ticker.toUpperCase(), rate])
  );
  const { USD, XAU, TRY, EUR, GBP } = requiredTickers.parse(table);
  const perUsd = (perBase: Amount): string => perBase.div(USD).toFixed();
  return {
    asOf: unixTime.nullish().parse(timestamp) ?? isoTime.nullish().parse(date) ?? null,
    sample: sample ?? false,
    goldUsdPerOz: USD.div(XAU).toFixed(),
    fx: { TRY: perUsd(TRY), EUR: perUsd(EUR), GBP: perUsd(GBP) },
    crypto: goodCoinPrices(
      COINS.map(({ id, symbol }) => [id, table[symbol]]),
      (perBase) => USD.div(perBase)
    ),
  };
}
