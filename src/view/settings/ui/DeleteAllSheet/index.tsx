import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { holdingTable } from '~/entity/holding';
import { clearSnapshot, usePriceFeed } from '~/entity/price';
import { purchaseTable } from '~/entity/purchase';
import { useCommit } from '~/shared/db';
import { ConfirmSheet, Input, reportDeletion } from '~/shared/ui';

const WORD = 'DELETE';

export function DeleteAllSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const commit = useCommit();
  const priceFeed = usePriceFeed();
  const [typed, setTyped] = useState('');

  async function deleteAll(): Promise<void> {
    await priceFeed.cancel();
    await commit(holdingTable.clear(), purchaseTable.clear(), clearSnapshot());
  }

  return (
    <ConfirmSheet
      title={t('deleteAll.title')}
      paragraphs={[t('deleteAll.text')]}
      confirmLabel={t('deleteAll.confirm')}
      isDestructive
      canConfirm={typed.trim().toUpperCase() === WORD}
      onClose={onClose}
      onConfirm={() => reportDeletion(deleteAll(), t('deleteAll.done'))}>
      <Input
        id="delete-word"
        label={t('deleteAll.typeWord', { word: WORD })}
        autoCapitalize="characters"
        value={typed}
        onChangeText={setTyped}
      />
    </ConfirmSheet>
  );
}
