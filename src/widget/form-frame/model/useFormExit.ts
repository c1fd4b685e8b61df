import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommit, type Change } from '~/shared/db';
import { showToast, type Question } from '~/shared/ui';

type Ending = 'save' | 'delete';

interface FormExit {
  /** Stores the changes and closes the form. If that fails, the form stays as it is. */
  finish: (ending: Ending, changes: Change[]) => Promise<void>;
  failed: Ending | null;
}

/** The ways out of a form. Leaving one with unsaved input goes through `ask`. */
export function useFormExit(isDirty: boolean, ask: (question: Question) => void): FormExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const isFinishing = useRef(false);
  const [failed, setFailed] = useState<Ending | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isFinishing.current) return leave();
    ask({
      title: t('form.discardTitle'),
      paragraphs: [t('form.discardText')],
      confirmLabel: t('form.discard'),
      isDestructive: true,
      onConfirm: leave,
    });
  });

  async function finish(ending: Ending, changes: Change[]): Promise<void> {
    if (isFinishing.current) return;
    isFinishing.current = true;
    try {
      await commit(...changes);
    } catch {
      isFinishing.current = false;
      return setFailed(ending);
    }
    showToast(ending === 'save' ? t('form.saved') : t('form.deleted'));
    if (navigation.isFocused()) router.back();
  }

  return { finish, failed };
}
