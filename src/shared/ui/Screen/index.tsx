import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Heading } from '../Text';

interface Props {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
  children?: ReactNode;
}

export function Screen({ title, left, right, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-page web:fit-frame" style={{ paddingTop: top }}>
      <View className="min-h-16 flex-row items-center px-3">
        <View className="w-11">{left}</View>
        <Heading aria-level={1} className="flex-1 text-center">
          {title}
        </Heading>
        <View className="w-11">{right}</View>
      </View>
      {children}
    </View>
  );
}

/** The scrolling body of a screen, inside the gutters. */
export function ScreenBody({ children, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView {...props}>
      <View className="px-6 pb-8">
        <View className="gap-4 web:fit-frame">{children}</View>
      </View>
    </ScrollView>
  );
}

/** Keeps what is above it clear of the home bar, on a screen that has no tab bar. */
export function HomeBarSpace(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
