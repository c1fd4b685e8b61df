export { useRouteRecord } from './model/useRouteRecord';
export { FormFrame } from './ui/FormFrame';
