export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { PurchaseScreen as default } from '~/view/purchase-form';
