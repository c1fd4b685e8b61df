export { PortfolioScreen } from './ui/PortfolioScreen';
