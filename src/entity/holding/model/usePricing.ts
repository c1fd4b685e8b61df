import { useMemo } from 'react';

import { useGoldTable } from '~/entity/gold';
import { useRates } from '~/entity/price';
import type { Currency } from '~/shared/money';

import type { Pricing } from './valueHolding';

export function usePricing(currency: Currency): Pricing {
  const rates = useRates();
  const goldTable = useGoldTable();
  return useMemo(() => ({ rates, goldTable, currency }), [rates, goldTable, currency]);
}
