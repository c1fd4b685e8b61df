import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { goldGlyph, goldName, goldQuantity } from '~/entity/gold';
import { ownRateMarker } from '~/entity/price';
import { suggestSaleRate, valuePurchase, type GoldPricing, type Purchase } from '~/entity/purchase';
import { usePrivateFormat } from '~/entity/settings';
import { toAmount } from '~/shared/money';
import { Figure, ListRow, profitTone } from '~/shared/ui';

interface Props {
  purchase: Purchase;
  pricing: GoldPricing;
}

export function PurchaseRow({ purchase, pricing }: Props): ReactElement {
  const { t } = useTranslation();
  const format = usePrivateFormat();
  const { goldType, costCurrency, ownSaleRate } = purchase;
  const outcome = valuePurchase(purchase, pricing);

  const quantity = goldQuantity(goldType, toAmount(purchase.quantity), format, t);
  const profit = format.profit(outcome.profit, costCurrency);
  const percent = format.signedPercent(outcome.percent);
  const marker =
    ownSaleRate &&
    ownRateMarker(
      t('ownRate.marker'),
      toAmount(ownSaleRate),
      suggestSaleRate(purchase, pricing),
      format
    );

  return (
    <ListRow
      testID="purchase-row"
      glyph={goldGlyph(purchase)}
      tint="gold"
      title={goldName(purchase, t)}
      details={[
        `${quantity} · ${format.day(purchase.purchasedOn)}`,
        `${t('vault.cost')} ${format.money(outcome.cost, costCurrency)}`,
        `${t('vault.value')} ${format.money(outcome.value, costCurrency)}`,
      ]}
      ownRateMarker={marker}
      note={format.isMasked ? undefined : purchase.note}
      spokenFigures={[profit, percent]}
      onPress={() => router.navigate(`/purchase/${purchase.id}`)}>
      <Figure testID="row-profit" weight="bold" tone={profitTone(outcome.profit, format)}>
        {profit}
      </Figure>
      <Figure testID="row-percent" size="detail" tone={profitTone(outcome.percent, format)}>
        {percent}
      </Figure>
    </ListRow>
  );
}
