export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { HoldingScreen as default } from '~/view/holding-form';
