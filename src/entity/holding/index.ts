export { holdingTable, useHoldings } from './api/holdingTable';
export { describeAsset } from './model/assetWording';
export {
  heldCoins,
  HOLDING_KINDS,
  pricedAssetKey,
  type Asset,
  type Holding,
  type HoldingKind,
  type PricedAsset,
} from './model/holding';
export { usePricing } from './model/usePricing';
export { suggestRate, valueHolding, type Pricing } from './model/valueHolding';
export { valuePortfolio, type PortfolioValue } from './model/valuePortfolio';
