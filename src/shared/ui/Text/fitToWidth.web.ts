import type { TextStyle } from 'react-native';

import type { FitToWidth } from './fitToWidth';

const EMS_PER_CHARACTER = 0.6;

/** Browsers cannot shrink text to fit, so its size is capped by the nearest `fit-frame`. */
export const fitToWidth: FitToWidth = (text, fontSize) => ({
  style: {
    fontSize: `min(${fontSize / 16}rem, ${100 / (text.length * EMS_PER_CHARACTER)}cqw)`,
    whiteSpace: 'nowrap',
  } as unknown as TextStyle,
});
