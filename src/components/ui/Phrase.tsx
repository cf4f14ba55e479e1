import type { ReactElement, ReactNode } from 'react';
import { Platform, Text, View } from 'react-native';

interface Props {
  /** What a screen reader says in place of the content. */
  spoken: string;
  className?: string;
  children: ReactNode;
}

/** Several pieces of text that a screen reader meets as one sentence, in one swipe. */
export function Phrase({ spoken, className, children }: Props): ReactElement {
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
    <View accessible accessibilityRole="text" accessibilityLabel={spoken}>
      {content}
    </View>
  );
}
