import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, usePalette } from './use-palette';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration only: screen readers never meet it. */
export function Icon({ glyph: Drawing, color = 'ink', size = 24 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Drawing color={usePalette()[color]} size={size} strokeWidth={2.25} />
    </View>
  );
}
