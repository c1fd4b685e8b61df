export { SafeScreen } from './ui/SafeScreen';
