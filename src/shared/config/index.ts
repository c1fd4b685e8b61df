import Constants from 'expo-constants';

import { resolvePriceSource, type PriceSource } from './priceSource';

export const appVersion: string | undefined = Constants.expoConfig?.version;

export const priceSource: PriceSource = resolvePriceSource(Constants.expoConfig?.extra ?? {}, {
  isDevelopment: __DEV__,
  developmentHost: Constants.expoConfig?.hostUri,
});
