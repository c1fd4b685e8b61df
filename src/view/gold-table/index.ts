export { GoldTableScreen } from './ui/GoldTableScreen';
export { GoldTermsScreen } from './ui/GoldTermsScreen';
