import type { TextProps } from 'react-native';

export type FitToWidth = (text: string, fontSize: number, maxScale?: number | null) => TextProps;

export const fitToWidth: FitToWidth = () => ({ numberOfLines: 1, adjustsFontSizeToFit: true });
