import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '~/shared/form';
import { NUMBER_RULES } from '~/shared/typed-number';
import { CurrencyPicker, DateInput, Field } from '~/shared/ui';

import { FUTURE_DAY } from '../../model/purchaseDraft';
import type { PurchaseValues } from '../../model/purchaseValues';

export function PaymentFields(): ReactElement {
  const { t } = useTranslation();
  const currency = useController<PurchaseValues, 'costCurrency'>({ name: 'costCurrency' });
  const day = useController<PurchaseValues, 'purchasedOn'>({ name: 'purchasedOn' });
  const { error } = day.fieldState;
  const dayError = error?.message === FUTURE_DAY ? t('purchase.futureDate') : t('purchase.badDate');

  return (
    <>
      <NumberField
        id="cost"
        name="costAmount"
        label={t('purchase.cost')}
        hint={t('purchase.costHelp')}
        rule={NUMBER_RULES.money}
        beside={
          <CurrencyPicker
            id="cost-currency"
            label={t('purchase.costCurrency')}
            value={currency.field.value}
            onChange={currency.field.onChange}
          />
        }
      />
      <Field id="date" label={t('purchase.date')} error={error && dayError}>
        <DateInput
          id="date"
          label={t('purchase.date')}
          value={day.field.value}
          hasError={Boolean(error)}
          onChange={day.field.onChange}
        />
      </Field>
    </>
  );
}
