export { purchaseTable, usePurchases } from './api/purchaseTable';
export { newestFirst, type Purchase } from './model/purchase';
export { useGoldPricing } from './model/useGoldPricing';
export {
  costOfRemainder,
  suggestSaleRate,
  valuePurchase,
  type GoldPricing,
} from './model/valuePurchase';
export { valueSafes, type Safe } from './model/valueSafes';
