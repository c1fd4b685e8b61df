import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useColors, useScheme } from '~/shared/theme';

import { controlBox, Field, type FieldProps } from '../Field';
import { Text } from '../Text';

// What is typed here stays out of autofill, the keyboard's dictionary and spelling services.
const PRIVATE: TextInputProps = {
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
  spellCheck: false,
  textContentType: 'none',
};

export interface InputProps extends FieldProps, Omit<TextInputProps, 'id'> {
  unit?: string;
  /** A second control on the same line. */
  beside?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Input(props: InputProps): ReactElement {
  const { id, label, labelAction, hint, error, unit, beside, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);
  const colors = useColors();
  const scheme = useScheme();

  return (
    <Field id={id} label={label} labelAction={labelAction} hint={hint} error={error}>
      <View className="flex-row flex-wrap gap-2">
        <View className="grow basis-[9rem] web:shrink">
          <View className={controlBox(Boolean(error), isFocused)}>
            <TextInput
              testID={id}
              aria-label={label}
              aria-invalid={Boolean(error)}
              aria-describedby={error ? `${id}-error` : undefined}
              accessibilityHint={error ?? hint ?? unit}
              className="min-h-12 min-w-0 flex-1 py-3 text-body text-ink web:outline-none"
              placeholderTextColor={colors.muted}
              keyboardAppearance={scheme}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              {...inputProps}
              {...PRIVATE}
            />
            {unit ? (
              <Text size="detail" tone="muted">
                {unit}
              </Text>
            ) : null}
          </View>
        </View>
        {beside}
      </View>
    </Field>
  );
}
