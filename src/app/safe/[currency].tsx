export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { SafeScreen as default } from '~/view/safe';
