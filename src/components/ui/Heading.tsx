import type { ReactElement, RefObject } from 'react';
import { Platform, type Text as NativeText } from 'react-native';

import { useLargeText } from '@/hooks/use-large-text';

import { Phrase } from './Phrase';
import { Text } from './Text';

interface Props {
  children: string;
  level?: 1 | 2 | 3;
  className?: string;
  focusRef?: RefObject<unknown>;
}

export function Heading({ children, level = 2, className, focusRef }: Props): ReactElement {
  const variant = useLargeText() || level === 3 ? 'strong' : 'title';
  // On iOS bare text is a container and not an element, so it may not take focus.
  if (Platform.OS !== 'web') {
    return (
      <Phrase role="header" spoken={children} focusRef={focusRef}>
        <Text variant={variant} className={className}>
          {children}
        </Text>
      </Phrase>
    );
  }
  // In a browser it can be given focus, but is no stop for the Tab key.
  const aria = { 'aria-level': level, tabIndex: -1 };
  return (
    <Text
      ref={focusRef as RefObject<NativeText>}
      accessibilityRole="header"
      variant={variant}
      className={`web:outline-none ${className ?? ''}`}
      {...aria}
    >
      {children}
    </Text>
  );
}
