export { createFormat, NO_VALUE, type Format } from './createFormat';
export { useFormat } from './useFormat';
