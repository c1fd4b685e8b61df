export { VaultScreen } from './ui/VaultScreen';
