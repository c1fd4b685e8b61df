import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';

export function UnreadableRows({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return <Banner testID="unreadable" isError text={t('storage.unreadableRows', { count })} />;
}
