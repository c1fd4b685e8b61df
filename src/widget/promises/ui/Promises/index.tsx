import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Heading, Icon, Text, type IconName } from '~/shared/ui';

const TOPICS = [
  { topic: 'onDevice', icon: 'lock-closed-outline' },
  { topic: 'oneRequest', icon: 'swap-vertical-outline' },
  { topic: 'backup', icon: 'cloud-outline' },
  { topic: 'notAdvice', icon: 'calculator-outline' },
] as const satisfies { topic: string; icon: IconName }[];

/** The privacy statement and the not-advice text, the same at first launch and in About. */
export function Promises(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-5">
      {TOPICS.map(({ topic, icon }) => (
        <View key={topic} className="flex-row gap-3">
          <Icon name={icon} color="gold" />
          <View className="flex-1 gap-0.5">
            <Heading size="body">{t(`promise.${topic}.title`)}</Heading>
            <Text size="detail" tone="muted">
              {t(`promise.${topic}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
