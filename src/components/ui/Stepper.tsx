import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { t } from '@/i18n';

interface Props {
  name: string;
  valueText: string;
  index: number;
  count: number;
  onNext(): void;
  onPrevious(): void;
  className?: string;
  children: ReactNode;
}

const KEY_ACTIONS: Record<string, string> = {
  ArrowUp: 'increment',
  ArrowRight: 'increment',
  ArrowDown: 'decrement',
  ArrowLeft: 'decrement',
};

/** An adjustable element: a screen reader's swipe up or down, or an arrow key, steps through the clues. */
export function Stepper({
  name,
  valueText,
  index,
  count,
  onNext,
  onPrevious,
  className,
  children,
}: Props): ReactElement {
  function act(action: string | undefined): void {
    if (action === 'increment') onNext();
    if (action === 'decrement') onPrevious();
  }

  // A phone would read these numbers as a percentage, so only ARIA, which requires them, gets them.
  const web = Platform.OS === 'web' && {
    tabIndex: 0,
    'aria-valuemin': 1,
    'aria-valuemax': Math.max(1, count),
    'aria-valuenow': index + 1,
    onKeyDown(event: KeyboardEvent): void {
      if (KEY_ACTIONS[event.key]) event.preventDefault();
      act(KEY_ACTIONS[event.key]);
    },
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={name}
      aria-valuetext={valueText}
      // iOS also lists these in its actions menu.
      accessibilityActions={[
        { name: 'increment', label: t('walk.next') },
        { name: 'decrement', label: t('walk.previous') },
      ]}
      onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
      {...(web as object)}
    >
      <View aria-hidden className={className}>
        {children}
      </View>
    </View>
  );
}
