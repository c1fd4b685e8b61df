export { PortfolioFigures, usePortfolioFigures } from './model/PortfolioFigures';
export { HoldingList } from './ui/HoldingList';
