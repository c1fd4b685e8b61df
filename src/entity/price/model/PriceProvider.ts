import type { PriceSnapshot } from './snapshot';

export interface PriceProvider {
  fetchSnapshot: (coinIds: string[]) => Promise<PriceSnapshot>;
}

export type PriceFailure = 'timeout' | 'unreachable' | 'rateLimited' | 'refused' | 'badReply';

export class PriceError extends Error {
  constructor(readonly failure: PriceFailure) {
    super(`Price request failed: ${failure}`);
  }
}
