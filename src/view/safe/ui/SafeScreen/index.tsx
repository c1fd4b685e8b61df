import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { newestFirst, useGoldPricing, usePurchases, valueSafes } from '~/entity/purchase';
import { BackButton, HomeBarSpace, RecordList, Screen } from '~/shared/ui';
import { HideAmountsButton } from '~/widget/hide-amounts';
import { PullToRefresh } from '~/widget/price-status';

import { PurchaseRow } from '../PurchaseRow';
import { SafeSummary } from '../SafeSummary';

export function SafeScreen(): ReactElement | null {
  const { t } = useTranslation();
  const { currency } = useLocalSearchParams();
  const { rows } = usePurchases();
  const pricing = useGoldPricing();
  const purchases = useMemo(
    () => newestFirst(rows.filter(({ costCurrency }) => costCurrency === currency)),
    [rows, currency]
  );
  const [safe] = useMemo(() => valueSafes(purchases, pricing), [purchases, pricing]);

  // A safe exists only while it has a purchase.
  const isGone = useIsFocused() && !safe;
  useEffect(() => {
    if (isGone) router.dismissTo('/vault');
  }, [isGone]);
  if (!safe) return null;

  return (
    <Screen
      title={t(`vault.safe.${safe.currency}`)}
      left={<BackButton />}
      right={<HideAmountsButton />}>
      <RecordList
        testID="purchases"
        data={purchases}
        renderItem={({ item }) => <PurchaseRow purchase={item} pricing={pricing} />}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={<SafeSummary safe={safe} />}
        ListFooterComponent={HomeBarSpace}
        refreshControl={<PullToRefresh />}
      />
    </Screen>
  );
}
