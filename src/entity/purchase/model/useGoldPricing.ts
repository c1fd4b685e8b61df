import { useMemo } from 'react';

import { useGoldTable } from '~/entity/gold';
import { useRates } from '~/entity/price';

import type { GoldPricing } from './valuePurchase';

export function useGoldPricing(): GoldPricing {
  const rates = useRates();
  const goldTable = useGoldTable();
  return useMemo(() => ({ rates, goldTable }), [rates, goldTable]);
}
