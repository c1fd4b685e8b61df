export interface NumberRule {
  /** What `1.250` most likely means in this field. With `onlyDecimals` it means nothing else. */
  likelyReading: 'thousands' | 'decimals' | 'onlyDecimals';
  maxDecimals: number;
  allowsZero: boolean;
  min?: string;
  max?: string;
  /** An upper limit that is itself refused. */
  below?: string;
}

export const NUMBER_RULES = {
  grams: { likelyReading: 'decimals', maxDecimals: 8, allowsZero: false },
  pieces: { likelyReading: 'thousands', maxDecimals: 0, allowsZero: false },
  cash: { likelyReading: 'thousands', maxDecimals: 8, allowsZero: false },
  coins: { likelyReading: 'decimals', maxDecimals: 8, allowsZero: false },
  money: { likelyReading: 'thousands', maxDecimals: 2, allowsZero: true },
  cashRate: { likelyReading: 'onlyDecimals', maxDecimals: 2, allowsZero: true },
  coinRate: { likelyReading: 'decimals', maxDecimals: 8, allowsZero: true },
  karat: { likelyReading: 'onlyDecimals', maxDecimals: 0, allowsZero: true, min: '8', max: '24' },
  fineGrams: { likelyReading: 'decimals', maxDecimals: 8, allowsZero: false, max: '1000' },
  premium: { likelyReading: 'decimals', maxDecimals: 4, allowsZero: true, max: '1000' },
  discount: { likelyReading: 'onlyDecimals', maxDecimals: 4, allowsZero: true, below: '100' },
} as const satisfies Record<string, NumberRule>;
