export { PriceBanner } from './ui/PriceBanner';
export { PriceTime } from './ui/PriceTime';
export { PullToRefresh } from './ui/PullToRefresh';
