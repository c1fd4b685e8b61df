export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { GoldTableScreen as default } from '~/view/gold-table';
