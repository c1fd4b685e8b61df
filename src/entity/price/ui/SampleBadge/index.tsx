import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '~/shared/ui';

import { useSnapshot } from '../../api/snapshotCache';

/** Goes wherever a figure comes from the snapshot, so that made-up prices never pass as real. */
export function SampleBadge(): ReactElement | null {
  const { t } = useTranslation();
  return useSnapshot()?.sample ? <Badge tint="gold" text={t('price.sample')} /> : null;
}
