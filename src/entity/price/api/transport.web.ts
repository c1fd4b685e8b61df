import type { AxiosRequestConfig } from 'axios';

/** A `Cache-Control` header would cause a preflight request, so browsers get the option. */
export const transport: AxiosRequestConfig = {
  adapter: 'fetch',
  fetchOptions: { cache: 'no-store', referrerPolicy: 'no-referrer' },
};
