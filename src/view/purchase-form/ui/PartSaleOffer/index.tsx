import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { costOfRemainder, type Purchase } from '~/entity/purchase';
import { useFormat } from '~/shared/format';
import { useLanguage } from '~/shared/i18n';
import { NUMBER_RULES, writeNumber } from '~/shared/typed-number';
import { Banner, Button } from '~/shared/ui';

import type { PurchaseValues } from '../../model/purchaseValues';
import { useTypedPurchase } from '../../model/useTypedPurchase';

/** Less gold at the old cost would show as a loss that never happened. */
export function PartSaleOffer({ stored }: { stored: Purchase }): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const { setValue } = useFormContext<PurchaseValues>();
  const { values, quantity, cost } = useTypedPurchase();
  // A cost that the saver typed is theirs. One from an earlier offer follows the quantity.
  const [untypedCost, setUntypedCost] = useState(stored.costAmount);

  const isSameGold =
    values.goldType === stored.goldType && values.costCurrency === stored.costCurrency;
  if (!isSameGold || !quantity || !cost?.eq(untypedCost)) return null;
  const offered = costOfRemainder(stored, quantity.clamp(0, stored.quantity));
  if (offered.eq(cost)) return null;

  function accept(): void {
    setUntypedCost(offered.toFixed());
    setValue('costAmount', writeNumber(offered.toFixed(), NUMBER_RULES.money, language), {
      shouldDirty: true,
    });
  }

  const isLower = offered.lt(cost);
  return (
    <Banner testID="part-sale" text={isLower ? t('purchase.partSale') : t('purchase.costTooLow')}>
      <Button
        testID="match-cost"
        variant="link"
        label={t('purchase.matchCost', { cost: format.money(offered, stored.costCurrency) })}
        onPress={accept}
      />
    </Banner>
  );
}
