import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { Appearance, View } from 'react-native';

import { useColors, useScheme, type ThemeChoice } from './scheme';

export interface PlatformThemeProps {
  choice: ThemeChoice;
  children: ReactNode;
}

export function PlatformTheme({ choice, children }: PlatformThemeProps): ReactElement {
  const colors = useColors();
  const barContent = useScheme() === 'dark' ? 'light' : 'dark';
  const colorVariables = useMemo(() => vars(colors), [colors]);

  // What the system draws, such as the date picker, follows this.
  useLayoutEffect(() => {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }, [choice]);

  useLayoutEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors]);

  return (
    <View className="flex-1" style={colorVariables}>
      <StatusBar style={barContent} />
      <NavigationBar style={barContent} />
      {children}
    </View>
  );
}
