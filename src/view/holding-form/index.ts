export { HoldingScreen } from './ui/HoldingScreen';
