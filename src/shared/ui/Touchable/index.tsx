import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

export interface TouchableProps extends Omit<PressableProps, 'children'> {
  /** Styles the part that scales, while `className` places the control. */
  faceClassName?: string;
  children: ReactNode;
}

export function Touchable({ faceClassName, children, ...props }: TouchableProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : 100;
  return (
    <Pressable role="button" {...props}>
      {({ pressed }) => (
        <Animated.View
          style={{
            transform: [{ scale: pressed ? 0.96 : 1 }],
            transitionProperty: 'transform',
            transitionDuration,
          }}>
          <View className={faceClassName}>{children}</View>
        </Animated.View>
      )}
    </Pressable>
  );
}
