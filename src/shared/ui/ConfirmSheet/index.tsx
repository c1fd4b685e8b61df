import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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
  return (
    <Sheet title={props.title} onClose={props.onClose}>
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
        onPress={() => {
          props.onClose();
          props.onConfirm();
        }}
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
