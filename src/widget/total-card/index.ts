export { TotalCard } from './ui/TotalCard';
