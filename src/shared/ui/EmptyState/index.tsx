import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CoinStack } from '../CoinStack';
import { Heading, Text } from '../Text';

interface Props {
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, text, children }: Props): ReactElement {
  return (
    <View className="gap-2 pt-2">
      <CoinStack />
      <Heading className="text-center">{title}</Heading>
      <Text tone="muted" className="mb-2 text-center">
        {text}
      </Text>
      {children}
    </View>
  );
}
