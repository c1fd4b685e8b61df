import { useLayoutEffect, type ReactNode } from 'react';

import type { PlatformThemeProps } from './PlatformTheme';
import { useColors, useScheme } from './scheme';

/** The colours go on `<html>`, since sheets render outside the app's root. */
export function PlatformTheme({ children }: PlatformThemeProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();

  useLayoutEffect(() => {
    const { style } = document.documentElement;
    Object.entries(colors).forEach(([role, color]) => style.setProperty(`--${role}`, color));
    style.backgroundColor = colors.page;
    style.colorScheme = scheme;
  }, [colors, scheme]);

  return children;
}
