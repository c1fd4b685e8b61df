import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={clsx('rounded-card bg-card p-5 web:fit-frame', className)} {...props} />;
}
