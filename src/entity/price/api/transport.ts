import type { AxiosRequestConfig } from 'axios';

/**
 * Phones use axios's default, XMLHttpRequest. Its fetch adapter cannot turn cookies off there,
 * because React Native's `Request` hides the `credentials` option from it.
 */
export const transport: AxiosRequestConfig = {
  headers: {
    // The system's defaults would name the phone's OS version and region.
    'User-Agent': 'GoldSavings',
    // Keeps the system's cache from sending back an ETag, which could identify the phone.
    'Cache-Control': 'no-cache, no-store',
  },
};
