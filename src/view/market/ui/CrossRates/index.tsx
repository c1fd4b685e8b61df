import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CASH_RATE_PLACES, type Rates } from '~/entity/price';
import { useFormat } from '~/shared/format';
import { CURRENCIES } from '~/shared/money';
import { Card, Figure, Heading, Text } from '~/shared/ui';

/** Each rate carries its own symbol, so the table still reads when large text wraps its rows. */
export function CrossRates({ rates }: { rates: Rates | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card className="gap-2">
      <Heading size="body">{t('market.crossRates')}</Heading>
      {CURRENCIES.map((from) => (
        <View key={from} className="flex-row flex-wrap items-center gap-x-1">
          <Text size="detail" tone="muted" className="min-w-[2.75rem]">
            {t('market.oneUnit', { code: from })}
          </Text>
          <View className="grow basis-[12.5rem] flex-row flex-wrap gap-x-1 web:shrink">
            {CURRENCIES.filter((to) => to !== from).map((to) => (
              <View key={to} className="min-w-[3.75rem] grow items-end">
                <Figure testID={`market-${from}-${to}`} size="detail">
                  {format.rate(rates?.fx[from][to] ?? null, to, CASH_RATE_PLACES)}
                </Figure>
              </View>
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}
