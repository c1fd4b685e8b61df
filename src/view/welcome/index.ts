export { WelcomeScreen } from './ui/WelcomeScreen';
