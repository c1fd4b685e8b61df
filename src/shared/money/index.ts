export { CURRENCIES, CURRENCY_SYMBOLS, isCurrency, type Currency } from './currency';
export { ONE, percentOf, roundForDisplay, sum, toAmount, type Amount } from './decimal';
export { storedAmount } from './storedAmount';
