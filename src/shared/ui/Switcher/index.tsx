import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Figure } from '../Text';

interface Props<Value extends string> {
  label: string;
  /** Each choice gets the test id `<testID>-<value>`. */
  testID: string;
  values: readonly Value[];
  value: Value;
  labelOf?: (value: Value) => string;
  onChange: (value: Value) => void;
}

export function Switcher<Value extends string>(props: Props<Value>): ReactElement {
  const { label, testID, values, value, labelOf = String, onChange } = props;
  const transitionDuration = useReducedMotion() ? 0 : 200;
  const share = 100 / values.length;

  return (
    <View role="radiogroup" aria-label={label} className="rounded-full bg-track px-1">
      <View className="flex-row">
        <Animated.View
          style={{
            position: 'absolute',
            top: 4,
            bottom: 4,
            left: `${share * values.indexOf(value)}%`,
            width: `${share}%`,
            transitionProperty: 'left',
            transitionDuration,
          }}>
          <View className="flex-1 rounded-full border border-gold bg-thumb" />
        </Animated.View>
        {values.map((choice) => (
          <Pressable
            key={choice}
            testID={`${testID}-${choice}`}
            role="radio"
            aria-checked={choice === value}
            onPress={() => choice !== value && onChange(choice)}
            className="min-h-12 flex-1 items-center justify-center rounded-full p-2 active:opacity-60 web:fit-frame">
            <Figure
              maxFontSizeMultiplier={1.5}
              size="detail"
              weight="bold"
              tone={choice === value ? 'on-thumb' : 'on-track'}>
              {labelOf(choice)}
            </Figure>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
