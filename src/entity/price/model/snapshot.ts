import { min } from 'date-fns/min';
import { z } from 'zod';

import { storedAmount } from '~/shared/money';

const STALE_AFTER_MS = 6 * 60 * 60 * 1000;

const storedPrice = storedAmount.regex(/[1-9]/);

/** Prices are decimal strings. `fx` is units per 1 USD, and `crypto` is USD by coin id. */
export const snapshotSchema = z.object({
  fetchedAt: z.iso.datetime(),
  asOf: z.iso.datetime().nullable(),
  sample: z.boolean(),
  goldUsdPerOz: storedPrice,
  fx: z.object({ TRY: storedPrice, EUR: storedPrice, GBP: storedPrice }),
  crypto: z.record(z.string(), storedPrice),
});

export type PriceSnapshot = z.infer<typeof snapshotSchema>;

/** A fresh reply can hold old prices, so their time is the older of the two. */
export const priceTime = ({ fetchedAt, asOf }: PriceSnapshot): Date =>
  min([fetchedAt, asOf ?? fetchedAt]);

export const isStale = (snapshot: PriceSnapshot, now: number): boolean =>
  now - priceTime(snapshot).getTime() > STALE_AFTER_MS;
