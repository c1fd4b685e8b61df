import type { Format } from '~/shared/format';
import { percentOf, type Amount } from '~/shared/money';

const SUSPICIOUS_FACTOR = 5;

/** How far an own rate is from the suggestion, in percent of the suggestion. */
export const rateGap = (own: Amount, suggested: Amount | null): Amount | null =>
  suggested && percentOf(own.minus(suggested), suggested);

/** An own rate does not follow the market, so its marker says how far the two have drifted. */
export function ownRateMarker(
  label: string,
  own: Amount,
  suggested: Amount | null,
  format: Format
): string {
  const gap = rateGap(own, suggested);
  return gap && !format.isMasked ? `${label} ${format.signedPercent(gap, 1)}` : label;
}

/** A gap this wide is usually a slipped digit or the wrong currency. */
export const isFarAbove = (amount: Amount, reference: Amount): boolean =>
  amount.gt(reference.times(SUSPICIOUS_FACTOR));
