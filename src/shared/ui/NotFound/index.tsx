import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProblemScreen } from '../ProblemScreen';

export function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProblemScreen
      title={t('notFound.title')}
      text={t('notFound.text')}
      actionLabel={t('notFound.action')}
      onAction={() => router.dismissTo('/')}
    />
  );
}
