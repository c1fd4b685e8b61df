export { MarketScreen } from './ui/MarketScreen';
