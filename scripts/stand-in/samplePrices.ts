import coins from '../../src/entity/price/model/coins.json';

export interface Prices {
  goldUsdPerOz: number;
  fx: { TRY: number; EUR: number; GBP: number };
  crypto: Record<string, number>;
  sample?: boolean;
}

const FAMILIAR_COINS = {
  bitcoin: 60_000,
  ethereum: 3_000,
  solana: 150,
  tether: 1,
  'usd-coin': 1,
  'shiba-inu': 0.00001234,
};

/** Made-up, round figures that are easy to check by hand. */
export const SAMPLE_PRICES: Prices = {
  goldUsdPerOz: 2400,
  fx: { TRY: 32, EUR: 0.92, GBP: 0.79 },
  crypto: {
    ...Object.fromEntries(coins.map(({ id }, index) => [id, (index + 1) / 4])),
    ...FAMILIAR_COINS,
  },
  sample: true,
};
