import type { TextProps } from 'react-native';

export type FitToWidth = (text: string, fontSize: number) => TextProps;

export const fitToWidth: FitToWidth = () => ({ numberOfLines: 1, adjustsFontSizeToFit: true });
