import { priceSource } from '~/shared/config';

import type { PriceProvider } from '../model/PriceProvider';
import { createHttpPriceProvider } from './httpPriceProvider';

export const configuredProvider: PriceProvider | null =
  priceSource.status === 'ready'
    ? createHttpPriceProvider(priceSource.url, priceSource.tableKey)
    : null;
