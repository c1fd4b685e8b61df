import { useLayoutEffect, type ReactElement } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 500;
const REACH = 32;

const useShield = create<{ y: number | null }>(() => ({ y: null }));

let recentTapY: number | null = null;
let forgetTap: ReturnType<typeof setTimeout> | undefined;

function rememberTap({ nativeEvent }: GestureResponderEvent): boolean {
  recentTapY = nativeEvent.pageY;
  clearTimeout(forgetTap);
  forgetTap = setTimeout(() => {
    recentTapY = null;
    useShield.setState({ y: null });
  }, DOUBLE_TAP_MS);
  return false;
}

const raiseShield = (): void => useShield.setState({ y: recentTapY });

/**
 * For a sheet or a form. Opening or closing one puts another control under the finger, and the
 * second half of a double tap must not press it: that could confirm a deletion unread.
 */
export function useDoubleTapShield(): void {
  useLayoutEffect(() => {
    raiseShield();
    return raiseShield;
  }, []);
}

/** Fills a layer of the screen, and covers the last tap's place while the shield is up. */
export function TapShield({ children, style }: ViewProps): ReactElement {
  const y = useShield((shield) => shield.y);
  return (
    <View className="flex-1" style={style} onStartShouldSetResponderCapture={rememberTap}>
      {children}
      {y !== null && (
        <View
          className="absolute left-0 right-0"
          style={{ top: y - REACH, height: 2 * REACH }}
          onStartShouldSetResponder={() => true}
        />
      )}
    </View>
  );
}
