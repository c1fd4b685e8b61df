export { NotFound as default, RouteCrash as ErrorBoundary } from '~/shared/ui';
