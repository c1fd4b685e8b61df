import type { ReactElement } from 'react';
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

  const isSameGold =
    values.goldType === stored.goldType && values.costCurrency === stored.costCurrency;
  if (!isSameGold || !quantity?.lt(stored.quantity) || !cost?.eq(stored.costAmount)) return null;
  const lowered = costOfRemainder(stored, quantity);
  if (lowered.eq(cost)) return null;

  return (
    <Banner testID="part-sale" text={t('purchase.partSale')}>
      <Button
        testID="lower-cost"
        variant="link"
        label={t('purchase.lowerCost', { cost: format.money(lowered, stored.costCurrency) })}
        onPress={() =>
          setValue('costAmount', writeNumber(lowered.toFixed(), NUMBER_RULES.money, language), {
            shouldDirty: true,
          })
        }
      />
    </Banner>
  );
}
