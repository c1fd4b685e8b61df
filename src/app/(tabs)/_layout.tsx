export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { TabScreens as default } from '~/view/shell';
