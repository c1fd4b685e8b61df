export { NUMBER_RULES, type NumberRule } from './numberRules';
export { MAX_WHOLE_DIGITS, readNumber, type NumberError, type NumberReading } from './readNumber';
export { plainNumber, writeNumber } from './writeNumber';
