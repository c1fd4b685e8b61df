import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCommit, type Change } from '~/shared/db';
import { showToast, type Question } from '~/shared/ui';

interface Messages {
  done: string;
  failed: string;
}

interface FormExit {
  /** Stores the changes and closes the form. If that fails, the form stays as it is. */
  finish: (changes: Change[], messages: Messages) => Promise<void>;
  failure: string | null;
}

/** The ways out of a form. Leaving one with unsaved input goes through `ask`. */
export function useFormExit(isDirty: boolean, ask: (question: Question) => void): FormExit {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const commit = useCommit();
  const isFinishing = useRef(false);
  const [failure, setFailure] = useState<string | null>(null);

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

  async function finish(changes: Change[], messages: Messages): Promise<void> {
    if (isFinishing.current) return;
    isFinishing.current = true;
    try {
      await commit(...changes);
    } catch {
      isFinishing.current = false;
      return setFailure(messages.failed);
    }
    showToast(messages.done);
    if (navigation.isFocused()) router.back();
  }

  return { finish, failure };
}
