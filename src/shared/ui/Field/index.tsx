import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Alert } from '../Alert';
import { SpreadRow } from '../FigureRow';
import { Text } from '../Text';

export interface FieldProps {
  /** The control's test id. Its error has the id `<id>-error`. */
  id: string;
  label: string;
  labelAction?: ReactNode;
  hint?: string | null;
  error?: string | null;
}

/** The outline that every input and picker shares. */
export const controlBox = (hasError: boolean, isFocused = false): string =>
  clsx(
    'min-h-13 flex-row items-center gap-2 rounded-control border px-4',
    hasError ? 'border-loss' : isFocused ? 'border-ink' : 'border-edge'
  );

export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { id, label, labelAction, hint, error, children } = props;
  return (
    <View className="gap-2">
      <SpreadRow>
        <Text testID={`${id}-label`} size="detail" weight="medium" className="shrink">
          {label}
        </Text>
        {labelAction && <View className="-my-2">{labelAction}</View>}
      </SpreadRow>
      {children}
      {error ? (
        <Alert id={`${id}-error`} testID={`${id}-error`} tone="loss">
          {error}
        </Alert>
      ) : hint ? (
        <Text testID={`${id}-hint`} size="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
