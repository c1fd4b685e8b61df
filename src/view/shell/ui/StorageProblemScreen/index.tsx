import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StorageProblem } from '~/shared/db';
import { ProblemScreen } from '~/shared/ui';

export function StorageProblemScreen({ problem }: { problem: StorageProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <ProblemScreen
      title={t('storage.title')}
      text={t(`storage.problem.${problem}`)}
      actionLabel={t('action.retry')}
      onAction={() => void reloadAppAsync()}
    />
  );
}
