import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useHoldings, usePricing, valuePortfolio } from '~/entity/holding';
import { useSetting } from '~/entity/settings';
import { Screen, UnreadableRows } from '~/shared/ui';
import { HideAmountsButton } from '~/widget/hide-amounts';
import { HoldingList } from '~/widget/holding-list';
import { PriceBanner, PriceTime, PullToRefresh } from '~/widget/price-status';
import { CurrencySwitcher } from '~/widget/setting-switchers';
import { TotalCard } from '~/widget/total-card';

import { NoHoldings } from '../NoHoldings';

export function PortfolioScreen(): ReactElement {
  const { t } = useTranslation();
  const { rows, unreadable } = useHoldings();
  const pricing = usePricing(useSetting('displayCurrency'));
  const portfolio = useMemo(
    () => valuePortfolio(rows, unreadable, pricing),
    [rows, unreadable, pricing]
  );

  const header = (
    <View className="gap-3 px-6">
      <TotalCard portfolio={portfolio} currency={pricing.currency} footer={<PriceTime />} />
      <CurrencySwitcher testID="display" />
      <PriceBanner />
      <UnreadableRows count={unreadable} />
      {rows.length + unreadable === 0 && <NoHoldings />}
    </View>
  );

  return (
    <Screen title={t('tab.portfolio')} right={<HideAmountsButton />}>
      <HoldingList
        holdings={rows}
        portfolio={portfolio}
        pricing={pricing}
        header={header}
        refreshControl={<PullToRefresh />}
      />
    </Screen>
  );
}
