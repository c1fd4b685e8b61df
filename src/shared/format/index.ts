export { createFormat, groupThousands, NO_VALUE, type Format } from './createFormat';
export { useFormat } from './useFormat';
