export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { GoldTermsScreen as default } from '~/view/gold-table';
