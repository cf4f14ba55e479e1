import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/use-large-text';

import { Control, type ControlProps } from './Control';
import { Icon } from './Icon';

const FRAME = 'rounded-xl border border-line bg-card p-4';

export function Card({ children }: { children: ReactNode }): ReactElement {
  return <View className={`gap-3 ${FRAME}`}>{children}</View>;
}

type LinkProps = Pick<ControlProps, 'name' | 'hint' | 'actions' | 'onPress' | 'focusRef' | 'children'>;

/** A row that opens another screen. */
export function CardLink({ children, ...control }: LinkProps): ReactElement {
  const largeText = useLargeText();
  return (
    <Control className={FRAME} contentClassName="flex-row items-center gap-2" {...control}>
      <View className="flex-1 gap-2">{children}</View>
      {!largeText && <Icon glyph={ChevronRight} color="muted" />}
    </Control>
  );
}
