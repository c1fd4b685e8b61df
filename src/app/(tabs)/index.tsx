export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { PortfolioScreen as default } from '~/view/portfolio';
