export { RouteCrash as ErrorBoundary } from '~/shared/ui';
export { WelcomeScreen as default } from '~/view/welcome';
