import { clsx } from 'clsx';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Alert } from '../Alert';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface Props {
  text: string;
  isError?: boolean;
  testID?: string;
  /** An action that answers the message. */
  children?: ReactNode;
}

export function Banner({ text, isError, testID, children }: Props): ReactElement {
  // Covered screens have the same banners, and only the one in view should be spoken.
  const Message = useIsFocused() ? Alert : Text;
  return (
    <View
      testID={testID}
      className={clsx(
        'flex-row gap-2 rounded-control p-3',
        isError ? 'bg-loss-tint' : 'bg-gold-tint'
      )}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'information-circle-outline'}
        color={isError ? 'loss' : 'gold'}
        size={20}
      />
      <View className="flex-1">
        <Message size="detail">{text}</Message>
        {children && <View className="-mb-2 items-start">{children}</View>}
      </View>
    </View>
  );
}
