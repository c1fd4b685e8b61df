import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAsset, usePricing, valueHolding } from '~/entity/holding';
import { SampleBadge } from '~/entity/price';
import { useSetting } from '~/entity/settings';
import { typedAmount } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useLanguage } from '~/shared/i18n';
import { Card, Figure, FigureRow, SpreadRow, Text } from '~/shared/ui';
import { GoldWorking } from '~/widget/gold-fields';

import { OWN_RATE_RULES, quantityRule } from '../../model/holdingValues';
import { useTypedHolding } from '../../model/useTypedHolding';

const NO_OWN_RATE = { ownRate: null, ownRateCurrency: null };

export function ValuePreview(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const pricing = usePricing(useSetting('displayCurrency'));
  const { values, asset } = useTypedHolding();

  const quantity = typedAmount(values.quantity, quantityRule(values), language);
  const ownRate = typedAmount(values.ownRate, OWN_RATE_RULES[values.kind], language)?.toFixed();
  const usesOwnRate = values.ownRate.trim() !== '';
  const suggested =
    asset && quantity && valueHolding({ ...asset, ...NO_OWN_RATE }, quantity, pricing);
  const own =
    asset && quantity && ownRate
      ? valueHolding(
          { ...asset, ownRate, ownRateCurrency: values.ownRateCurrency },
          quantity,
          pricing
        )
      : null;
  const line = usesOwnRate ? own : suggested;
  const wording = asset && describeAsset(asset, format, t);

  return (
    <Card testID="preview" className="gap-1">
      <SpreadRow>
        <Text tone="muted">{t('holding.value')}</Text>
        <Figure testID="preview-value" size="title" weight="bold" tone="gold">
          {format.money(line?.value ?? null, line?.currency ?? pricing.currency)}
        </Figure>
      </SpreadRow>
      {line && wording && quantity && (
        <Text size="detail" tone="muted">
          {t(usesOwnRate ? 'holding.atOwnRate' : 'holding.atSuggestedRate', {
            quantity: wording.quantity(quantity),
            rate: wording.rate(line.rate, line.currency),
          })}
        </Text>
      )}
      {usesOwnRate && suggested && (
        <FigureRow
          testID="preview-suggested"
          label={t('holding.valueAtSuggested')}
          figure={format.money(suggested.value, suggested.currency)}
        />
      )}
      {asset?.kind === 'gold' && <GoldWorking item={asset} currency={pricing.currency} />}
      <SampleBadge />
    </Card>
  );
}
