export const CURRENCIES = ['TRY', 'USD', 'EUR', 'GBP'] as const;

export type Currency = (typeof CURRENCIES)[number];

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  TRY: '₺',
  USD: '$',
  EUR: '€',
  GBP: '£',
};

export const isCurrency = (code: unknown): code is Currency =>
  CURRENCIES.some((currency) => currency === code);
