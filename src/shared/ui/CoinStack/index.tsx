import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { useColors } from '~/shared/theme';

const STACKED_COINS = [
  { x: 10, y: 78 },
  { x: 14, y: 64 },
  { x: 8, y: 50 },
];

/** The app's picture: a coin standing by a small stack. */
export function CoinStack(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden className="items-center">
      <Svg width={132} height={96} viewBox="0 0 132 96">
        {STACKED_COINS.map(({ x, y }) => (
          <Rect key={y} x={x} y={y} width={58} height={11} rx={5.5} fill={colors['chart-gold']} />
        ))}
        <Circle
          cx={88}
          cy={51}
          r={40}
          fill={colors['chart-gold']}
          stroke={colors.page}
          strokeWidth={4}
        />
        <Circle cx={88} cy={51} r={29} fill="none" stroke={colors.page} strokeWidth={2.5} />
        <Path d="M88 33q3 15 18 18q-15 3-18 18q-3-15-18-18q15-3 18-18z" fill={colors.page} />
      </Svg>
    </View>
  );
}
