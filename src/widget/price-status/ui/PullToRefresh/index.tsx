import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePriceFeed } from '~/entity/price';
import { useColors } from '~/shared/theme';

// iOS misses a `refreshing` that ends in the frame it began, and then spins for ever.
const SHORTEST_SPIN_MS = 400;

/** Spins only for the saver's own pull. The list passes its children and style through it. */
export function PullToRefresh(props: Partial<RefreshControlProps>): ReactElement {
  const colors = useColors();
  const { refresh } = usePriceFeed();
  const [isPulled, setIsPulled] = useState(false);
  return (
    <RefreshControl
      {...props}
      refreshing={isPulled}
      tintColor={colors.muted}
      colors={[colors.gold]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setIsPulled(true);
        const shortestSpin = new Promise((resolve) => setTimeout(resolve, SHORTEST_SPIN_MS));
        void Promise.all([refresh(), shortestSpin]).finally(() => setIsPulled(false));
      }}
    />
  );
}
