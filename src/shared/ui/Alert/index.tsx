import { useEffect, type ComponentProps, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from '../Text';

/** Text that a screen reader speaks as soon as it appears. */
export function Alert(props: ComponentProps<typeof Text> & { children: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(props.children), [props.children]);
  return <Text role="alert" size="detail" {...props} />;
}
