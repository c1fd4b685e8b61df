import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '../Text';

interface Props {
  id: string;
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole line is the switch, which makes it a large target with one name. */
export function Toggle({ id, label, hint, value, onChange }: Props): ReactElement {
  return (
    <Pressable
      testID={id}
      role="switch"
      aria-checked={value}
      className="min-h-13 flex-row items-center gap-3 active:opacity-60"
      onPress={() => onChange(!value)}>
      <View className="flex-1">
        <Text weight="medium">{label}</Text>
        <Text size="detail" tone="muted">
          {hint}
        </Text>
      </View>
      <View className={clsx('w-13 rounded-full p-1', value ? 'items-end bg-gain' : 'bg-edge')}>
        <View className="size-6 rounded-full bg-page" />
      </View>
    </Pressable>
  );
}
