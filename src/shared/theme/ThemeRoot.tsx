import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { PlatformTheme } from './PlatformTheme';
import { SchemeContext, type ThemeChoice } from './scheme';

interface Props {
  choice: ThemeChoice;
  children: ReactNode;
}

export function ThemeRoot({ choice, children }: Props): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={choice === 'system' ? systemScheme : choice}>
      <PlatformTheme choice={choice}>{children}</PlatformTheme>
    </SchemeContext>
  );
}
