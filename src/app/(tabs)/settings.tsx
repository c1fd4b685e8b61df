export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { SettingsScreen as default } from '~/view/settings';
