export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { MarketScreen as default } from '~/view/market';
