import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon, Text } from '~/shared/ui';

interface Props {
  onDelete: () => void;
  /** A mouse drag ends in a press, which a swiped row should ignore. */
  children: (isSwiped: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  // The button exists only while it shows, so that focus cannot land on it under the row.
  const renderAction = (): ReactElement => (
    <View className="w-24">
      {isSwiped && (
        <Pressable
          testID="row-delete"
          role="button"
          className="flex-1 items-center justify-center bg-loss active:opacity-80"
          onPress={() => {
            swipeable.current?.reset();
            setIsSwiped(false);
            onDelete();
          }}>
          <Icon name="trash-outline" color="page" size={20} />
          <Text size="detail" weight="bold" tone="page">
            {t('action.delete')}
          </Text>
        </Pressable>
      )}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}>
      <View className="bg-page">{children(isSwiped)}</View>
    </Swipeable>
  );
}
