import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DISMISS_DISTANCE = 80;
const RISE = { from: { transform: [{ translateY: 48 }] }, to: { transform: [{ translateY: 0 }] } };

interface Props {
  header: ReactNode;
  onDismiss: () => void;
  children: ReactNode;
}

/** Rises into view, and can be dragged away by its handle. */
export function SheetPanel({ header, onDismiss, children }: Props): ReactElement {
  const animationDuration = useReducedMotion() ? 0 : 160;
  const dragged = useSharedValue(0);
  const followsDrag = useAnimatedStyle(() => ({ transform: [{ translateY: dragged.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > DISMISS_DISTANCE ? onDismiss() : dragged.set(withTiming(0))
    );

  return (
    <Animated.View style={{ flexShrink: 1, animationName: RISE, animationDuration }}>
      <Animated.View style={[{ flexShrink: 1 }, followsDrag]}>
        <View className="w-full max-w-phone shrink self-center rounded-t-sheet bg-sheet">
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
              {header}
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </Animated.View>
  );
}
