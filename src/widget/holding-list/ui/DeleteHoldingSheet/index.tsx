import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAsset, holdingTable, type Holding } from '~/entity/holding';
import { usePrivateFormat } from '~/entity/settings';
import { useCommit } from '~/shared/db';
import { toAmount } from '~/shared/money';
import { ConfirmSheet, reportDeletion } from '~/shared/ui';

interface Props {
  holding: Holding;
  onClose: () => void;
}

export function DeleteHoldingSheet({ holding, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const commit = useCommit();
  const asset = describeAsset(holding, usePrivateFormat(), t);
  return (
    <ConfirmSheet
      title={t('holding.deleteTitle')}
      paragraphs={[
        `${asset.name}, ${asset.quantity(toAmount(holding.quantity))}`,
        t('form.noUndo'),
      ]}
      confirmLabel={t('action.delete')}
      isDestructive
      onClose={onClose}
      onConfirm={() => reportDeletion(commit(holdingTable.remove(holding.id)), t('form.deleted'))}
    />
  );
}
