export { SafeCard } from './ui/SafeCard';
