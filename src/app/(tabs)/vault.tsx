export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { VaultScreen as default } from '~/view/vault';
