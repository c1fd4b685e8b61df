import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, View, type PressableProps } from 'react-native';

import { Badge, Glyph, type Tint } from '../Badge';
import { Text } from '../Text';

interface Props extends Omit<PressableProps, 'children'> {
  glyph: string;
  tint: Tint;
  title: string;
  details: string[];
  ownRateMarker?: string | null;
  note?: string;
  /** The figures at the end of the row, and what a screen reader says for them. */
  children?: ReactNode;
  spokenFigures?: string[];
}

/** A screen reader hears the whole row as one sentence. */
export function ListRow({
  glyph,
  tint,
  title,
  details,
  ownRateMarker,
  note,
  children,
  spokenFigures = [],
  ...props
}: Props): ReactElement {
  const sentence = [title, ...details, ...spokenFigures, ownRateMarker, note].filter(Boolean);
  return (
    <Pressable
      role="button"
      // A browser makes the same sentence from the row's own text.
      aria-label={Platform.OS === 'web' ? undefined : sentence.join(', ')}
      className="flex-row gap-3 px-6 py-2.5 active:bg-card"
      {...props}>
      <Glyph text={glyph} tint={tint} />
      <View className="flex-1 gap-0.5 web:fit-frame">
        <View className="flex-row flex-wrap gap-x-3">
          {/* On a phone, a lone child that may also shrink loses its basis and is squeezed. */}
          <View className="grow basis-[7.5rem] web:shrink">
            <Text>{title}</Text>
            {details.map((detail, index) => (
              <Text key={index} size="detail" tone="muted">
                {detail}
              </Text>
            ))}
          </View>
          <View className="max-w-full items-end">{children}</View>
        </View>
        {ownRateMarker ? <Badge testID="row-own-rate" tint="link" text={ownRateMarker} /> : null}
        {note ? (
          <Text size="detail" tone="muted" className="italic">
            {note}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
