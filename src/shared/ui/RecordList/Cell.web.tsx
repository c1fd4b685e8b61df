import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

/** Recycling shuffles cells in the page. With `global.css`, this keeps their order for the keyboard. */
export function Cell({ index, style, ...props }: ViewProps & { index: number }): ReactElement {
  const ordered = { ...(style as ViewStyle), readingOrder: String(index) } as ViewStyle;
  return <View className="list-cell" style={ordered} {...props} />;
}
