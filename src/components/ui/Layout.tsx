import { Children, type ReactElement, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/use-large-text';

import { Heading } from './Heading';

interface SectionProps {
  title: string;
  focusRef?: RefObject<unknown>;
  children: ReactNode;
}

export function Section({ title, focusRef, children }: SectionProps): ReactElement {
  return (
    <View className="mt-2 gap-3">
      <Heading focusRef={focusRef}>{title}</Heading>
      {children}
    </View>
  );
}

/** Side by side, or stacked when text is large. */
export function Inline({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className={useLargeText() ? 'items-start gap-1' : 'flex-row items-center gap-3'}>{children}</View>
  );
}

/** Buttons that share a line while they fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (button) => button && <View className="max-w-full grow">{button}</View>)}
    </View>
  );
}
