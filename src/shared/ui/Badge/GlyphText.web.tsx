import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import type { GlyphTextProps } from './GlyphText';

/** Drawn by CSS, so that voice control does not take it for part of the row's name. */
export function GlyphText({ text, className }: GlyphTextProps): ReactElement {
  return (
    <span
      data-glyph={text}
      className={clsx('font-sans before:content-[attr(data-glyph)]', className)}
    />
  );
}
