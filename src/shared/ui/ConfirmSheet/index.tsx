import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

export interface Question {
  title: string;
  paragraphs: string[];
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

interface Props extends Question {
  canConfirm?: boolean;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({ canConfirm = true, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);

  function act(): void {
    props.onClose();
    props.onConfirm();
  }

  // The answer may close the form under the sheet, and iOS can drop a dismissal that starts
  // before another has ended.
  const confirm = Platform.OS === 'ios' ? () => setIsLeaving(true) : act;

  return (
    <Sheet title={props.title} onClose={props.onClose} onceGone={isLeaving ? act : undefined}>
      {props.paragraphs.map((paragraph) => (
        <Text key={paragraph} tone="muted">
          {paragraph}
        </Text>
      ))}
      {props.children}
      <Button
        testID="confirm"
        className="mt-2"
        variant={props.isDestructive ? 'danger' : 'primary'}
        label={props.confirmLabel}
        disabled={!canConfirm}
        onPress={confirm}
      />
      <Button
        testID="cancel"
        variant="secondary"
        label={t('action.cancel')}
        onPress={props.onClose}
      />
    </Sheet>
  );
}
