import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Figure, Text } from '../Text';

/** Two things side by side, or one above the other when they no longer fit. */
export function SpreadRow(props: ViewProps): ReactElement {
  return <View className="flex-row flex-wrap items-center justify-between gap-x-3" {...props} />;
}

interface Props {
  label: string;
  figure: string;
  testID?: string;
}

export function FigureRow({ label, figure, testID }: Props): ReactElement {
  return (
    <SpreadRow>
      <Text size="detail" tone="muted" className="shrink">
        {label}
      </Text>
      <Figure testID={testID}>{figure}</Figure>
    </SpreadRow>
  );
}
