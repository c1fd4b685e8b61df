import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../Button';
import { HomeBarSpace } from '../Screen';
import { TapShield, useDoubleTapShield } from '../TapShield';
import { Heading } from '../Text';
import { SheetPanel } from './SheetPanel';

const FILL = { flex: 1, justifyContent: 'flex-end' } as const;

interface Props {
  title: string;
  onClose: () => void;
  /** Makes the sheet leave, and is called when it has left. Only iOS reports that. */
  onceGone?: () => void;
  /** Stays in view while the rest scrolls. */
  pinned?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is mounted. */
export function Sheet({ title, onClose, onceGone, pinned, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  useDoubleTapShield();

  // A link or a browser's Back button can leave the screen from under its sheet.
  const isOrphaned = !useIsFocused();
  useEffect(() => {
    if (isOrphaned) onClose();
  }, [isOrphaned, onClose]);

  const header = (
    <View className="min-h-14 flex-row items-center gap-2 pl-6 pr-3">
      <Heading className="flex-1">{title}</Heading>
      <IconButton testID="close-sheet" icon="close" label={t('action.close')} onPress={onClose} />
    </View>
  );

  return (
    <Modal
      transparent
      visible={!onceGone}
      onDismiss={onceGone}
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <GestureHandlerRootView>
        <TapShield>
          <View
            aria-hidden
            className="absolute inset-0 bg-scrim"
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <KeyboardAvoidingView
            behavior="padding"
            style={[FILL, { marginTop: top + 24, pointerEvents: 'box-none' }]}>
            <SheetPanel header={header} onDismiss={onClose}>
              {pinned && <View className="px-6 pb-2">{pinned}</View>}
              <ScrollView keyboardShouldPersistTaps="handled" onAccessibilityEscape={onClose}>
                <View className="gap-3 px-6 pb-6 web:fit-frame">{children}</View>
              </ScrollView>
              <HomeBarSpace />
            </SheetPanel>
          </KeyboardAvoidingView>
        </TapShield>
      </GestureHandlerRootView>
    </Modal>
  );
}
