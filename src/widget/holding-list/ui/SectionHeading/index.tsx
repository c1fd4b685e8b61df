import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HoldingKind, PortfolioValue } from '~/entity/holding';
import { usePrivateFormat } from '~/entity/settings';
import type { Currency } from '~/shared/money';
import { Figure, Heading, SpreadRow, Text } from '~/shared/ui';

interface Props {
  kind: HoldingKind;
  portfolio: PortfolioValue;
  currency: Currency;
}

export function SectionHeading({ kind, portfolio, currency }: Props): ReactElement {
  const { t } = useTranslation();
  const format = usePrivateFormat();
  const { value, leftOut } = portfolio.byKind[kind];
  const remarks = [
    kind === 'gold' && t('portfolio.fineGold', { grams: format.grams(portfolio.fineGramsHeld) }),
    value && leftOut > 0 && t('portfolio.leftOut', { count: leftOut }),
  ].filter(Boolean);

  return (
    <View testID={`section-${kind}`} className="px-6 pb-1 pt-4 web:fit-frame">
      <SpreadRow>
        <View className="shrink flex-row flex-wrap items-baseline gap-x-2">
          <Heading>{t(`kind.${kind}`)}</Heading>
          <Text size="detail" tone="muted" className="shrink">
            {remarks.join(', ')}
          </Text>
        </View>
        <Figure testID={`subtotal-${kind}`} size="detail" tone="muted">
          {format.money(value, currency)}
        </Figure>
      </SpreadRow>
    </View>
  );
}
