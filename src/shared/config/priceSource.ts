export type PriceSource =
  { status: 'ready'; url: string; tableKey?: string } | { status: 'unset' | 'insecure' };

interface PriceSettings {
  priceUrl?: string;
  priceTableKey?: string;
}

interface Runtime {
  isDevelopment: boolean;
  /** `host:port` of the development server, as a phone reaches it. */
  developmentHost?: string;
}

const LOOPBACK = /^http:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?=[/?]|$|:\d+(?:[/?]|$))/i;

export function resolvePriceSource(settings: PriceSettings, runtime: Runtime): PriceSource {
  const { priceUrl, priceTableKey: tableKey } = settings;
  if (!priceUrl) return { status: 'unset' };

  if (runtime.isDevelopment) {
    // On a phone, loopback is the phone itself, but the developer means their computer.
    const computer = runtime.developmentHost?.replace(/:\d+$/, '');
    const url = computer ? priceUrl.replace(LOOPBACK, `http://${computer}`) : priceUrl;
    return { status: 'ready', url, tableKey };
  }

  const isSecure = /^https:\/\//i.test(priceUrl) || LOOPBACK.test(priceUrl);
  return isSecure ? { status: 'ready', url: priceUrl, tableKey } : { status: 'insecure' };
}
