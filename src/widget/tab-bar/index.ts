export { TabBar } from './ui/TabBar';
