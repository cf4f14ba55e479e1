import { cva } from 'class-variance-authority';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLargeText } from '@/hooks/use-large-text';

import { Icon } from './Icon';
import { Text } from './Text';

const frame = cva('flex-row gap-3 rounded-xl p-4', {
  variants: { tone: { info: 'border border-line bg-card', warning: 'border-2 border-badge bg-caution' } },
});

interface Props {
  tone?: 'info' | 'warning';
  children: string;
}

/** A state that the rider should know of: empty, loading, failed or unsafe. */
export function Callout({ tone = 'info', children }: Props): ReactElement {
  const largeText = useLargeText();
  return (
    <View className={frame({ tone })}>
      {!largeText && <Icon glyph={tone === 'info' ? Info : TriangleAlert} />}
      <Text variant={tone === 'info' ? 'body' : 'strong'} className="flex-1">
        {children}
      </Text>
    </View>
  );
}
