export { HideAmountsButton } from './ui/HideAmountsButton';
