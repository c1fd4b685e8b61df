export { Promises } from './ui/Promises';
