import { PriceError } from '~/entity/price/model/PriceProvider';

export const SNAPSHOT = {
  fetchedAt: '2026-03-05T11:05:00.000Z',
  asOf: null,
  sample: false,
  goldUsdPerOz: '2400',
  fx: { TRY: '32', EUR: '0.92', GBP: '0.79' },
  crypto: { bitcoin: '60000', 'shiba-inu': '0.00001234' },
};

/** A `PriceProvider` that returns a fixed snapshot, or throws on demand. */
export const fakePriceProvider = {
  fetchSnapshot: jest.fn(),

  answerWith(changes = {}) {
    this.fetchSnapshot.mockImplementation(async () => ({
      ...SNAPSHOT,
      fetchedAt: new Date().toISOString(),
      ...changes,
    }));
  },

  failWith(failure) {
    this.fetchSnapshot.mockRejectedValue(new PriceError(failure));
  },
};
