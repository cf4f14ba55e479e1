import type { ReactElement, RefObject } from 'react';
import { Platform, type Text as NativeText } from 'react-native';

import { useLargeText } from '@/hooks/use-large-text';

import { Text } from './Text';

interface Props {
  children: string;
  level?: 1 | 2 | 3;
  className?: string;
  focusRef?: RefObject<unknown>;
}

export function Heading({ children, level = 2, className, focusRef }: Props): ReactElement {
  const largeText = useLargeText();
  // In a browser it can be given focus, but is no stop for the Tab key.
  const web = Platform.OS === 'web' && { 'aria-level': level, tabIndex: -1 };
  return (
    <Text
      ref={focusRef as RefObject<NativeText>}
      accessibilityRole="header"
      variant={level === 3 || largeText ? 'strong' : 'title'}
      className={`web:outline-none ${className ?? ''}`}
      {...web}
    >
      {children}
    </Text>
  );
}
