import type { ComponentType } from 'react';

/** A phone's screen reader goes by position, so the list's own cells will do. */
export const Cell: ComponentType | undefined = undefined;
