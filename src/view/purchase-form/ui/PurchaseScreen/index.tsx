import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { usePurchases } from '~/entity/purchase';
import { useSetting } from '~/entity/settings';
import { isCurrency } from '~/shared/money';
import { NotFound } from '~/shared/ui';
import { useRouteRecord } from '~/widget/form-frame';

import { PurchaseForm } from '../PurchaseForm';

export function PurchaseScreen(): ReactElement {
  const record = useRouteRecord(usePurchases().rows);
  const { currency } = useLocalSearchParams();
  const displayCurrency = useSetting('displayCurrency');
  if (record === 'missing') return <NotFound />;
  return (
    <PurchaseForm
      stored={record === 'new' ? null : record}
      firstCurrency={isCurrency(currency) ? currency : displayCurrency}
    />
  );
}
