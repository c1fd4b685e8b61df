import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../Button';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      testID="back"
      icon="chevron-back"
      label={t('action.back')}
      onPress={() => router.back()}
    />
  );
}
