import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

/** A stop's marker. One with no clues yet is yellow, to draw a volunteer to it. */
export function CountBadge({ count }: { count: number }): ReactElement {
  return (
    <View
      className={`min-h-8 min-w-8 items-center justify-center rounded-full border-2 border-page px-1 ${count ? 'bg-brand' : 'bg-badge'}`}
    >
      {/* A marker is a fixed spot on a map. The list below it scales instead. */}
      <Text
        maxFontSizeMultiplier={1}
        className={`font-strong text-[16px] ${count ? 'text-on-brand' : 'text-on-badge'}`}
      >
        {count}
      </Text>
    </View>
  );
}
