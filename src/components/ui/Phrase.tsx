import type { ReactElement, ReactNode, RefObject } from 'react';
import { Platform, Text, View } from 'react-native';

interface Props {
  /** What a screen reader says in place of the content. */
  spoken: string;
  /** The role and the focus target apply on a phone only. */
  role?: 'text' | 'header';
  focusRef?: RefObject<unknown>;
  className?: string;
  children: ReactNode;
}

/** Several pieces of text that a screen reader meets as one sentence, in one swipe. */
export function Phrase({ spoken, role = 'text', focusRef, className, children }: Props): ReactElement {
  const content = (
    <View aria-hidden className={className}>
      {children}
    </View>
  );
  // ARIA allows no name on plain text, so a browser gets the sentence as unseen text.
  return Platform.OS === 'web' ? (
    <View>
      <Text className="sr-only">{spoken}</Text>
      {content}
    </View>
  ) : (
    <View ref={focusRef as RefObject<View>} accessible accessibilityRole={role} accessibilityLabel={spoken}>
      {content}
    </View>
  );
}
