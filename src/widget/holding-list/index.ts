export { HoldingList } from './ui/HoldingList';
