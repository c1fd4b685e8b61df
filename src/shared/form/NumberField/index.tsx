import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '~/shared/i18n';
import { readNumber, writeNumber, type NumberRule } from '~/shared/typed-number';
import { Button, Input, type InputProps } from '~/shared/ui';

import { explainNumber, spellOut } from '../explainNumber';

interface Props extends InputProps {
  name: string;
  rule: NumberRule;
}

export function NumberField({ name, rule, hint, ...props }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { field, fieldState } = useController<Record<string, string>>({ name });
  const { ref, value: text, onChange } = field;

  const reading = readNumber(text, rule, language);
  const readAs =
    'value' in reading && /\D/.test(text)
      ? t('number.readAs', { number: spellOut(reading.value, language) })
      : null;

  return (
    <View className="gap-2">
      <Input
        ref={ref}
        value={text}
        onChangeText={onChange}
        inputMode={rule.maxDecimals === 0 ? 'numeric' : 'decimal'}
        error={fieldState.invalid ? explainNumber(text, reading, rule, t) : null}
        hint={[readAs, hint].filter(Boolean).join('\n')}
        {...props}
      />
      {'ask' in reading && (
        <View className="flex-row flex-wrap gap-2">
          {reading.ask.map((value) => (
            <Button
              key={value}
              testID={`reading-${value}`}
              variant="chip"
              label={[spellOut(value, language), props.unit].filter(Boolean).join(' ')}
              onPress={() => onChange(writeNumber(value, rule, language))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
