export { doubtsAboutRate } from './model/rateWording';
export { OwnRateField } from './ui/OwnRateField';
