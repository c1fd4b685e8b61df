import type { ReactElement } from 'react';
import { Text } from 'react-native';

export interface GlyphTextProps {
  text: string;
  className: string;
}

export function GlyphText({ text, className }: GlyphTextProps): ReactElement {
  return (
    <Text allowFontScaling={false} className={className}>
      {text}
    </Text>
  );
}
