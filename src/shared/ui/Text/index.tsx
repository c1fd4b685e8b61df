import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { typeScale } from '~/shared/theme';

import { fitToWidth } from './fitToWidth';

const SIZES: Record<keyof typeof typeScale, string> = {
  display: 'text-display',
  headline: 'text-headline',
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  detail: 'text-detail',
  caption: 'text-caption',
};

const WEIGHTS = { regular: '', medium: 'font-medium', bold: 'font-bold' };

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  gold: 'text-gold',
  gain: 'text-gain',
  loss: 'text-loss',
  link: 'text-link',
  page: 'text-page',
  'on-track': 'text-on-track',
  'on-thumb': 'text-on-thumb',
  'on-action': 'text-on-action',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  tone?: Tone;
}

export function Text({
  size = 'body',
  weight = 'regular',
  tone = 'ink',
  className,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      className={clsx('web:leading-snug', SIZES[size], WEIGHTS[weight], TONES[tone], className)}
      {...props}
    />
  );
}

/** One line with tabular digits, which shrinks where it would otherwise be cut or broken. */
export function Figure(props: Props & { children: string }): ReactElement {
  const fit = fitToWidth(
    props.children,
    typeScale[props.size ?? 'body'],
    props.maxFontSizeMultiplier
  );
  // Not an array: NativeWind adds each render's classes to one, and the old colours would stay.
  return <Text {...props} {...fit} style={StyleSheet.flatten([TABULAR, fit.style])} />;
}

export function Heading(props: Props): ReactElement {
  return <Text role="heading" aria-level={2} size="heading" weight="bold" {...props} />;
}
