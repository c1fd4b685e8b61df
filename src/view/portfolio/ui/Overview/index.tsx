import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useHoldings } from '~/entity/holding';
import { UnreadableRows } from '~/shared/ui';
import { usePortfolioFigures } from '~/widget/holding-list';
import { PriceBanner, PriceTime } from '~/widget/price-status';
import { CurrencySwitcher } from '~/widget/setting-switchers';
import { TotalCard } from '~/widget/total-card';

import { NoHoldings } from '../NoHoldings';

/** The list's header. It takes no props, so that a new total does not redraw the list. */
export function Overview(): ReactElement {
  const { portfolio, pricing } = usePortfolioFigures();
  const { rows, unreadable } = useHoldings();
  return (
    <View className="gap-3 px-6">
      <TotalCard portfolio={portfolio} currency={pricing.currency} footer={<PriceTime />} />
      <CurrencySwitcher testID="display" />
      <PriceBanner />
      <UnreadableRows count={unreadable} />
      {rows.length + unreadable === 0 && <NoHoldings />}
    </View>
  );
}
