import type AnyIcon from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, usePalette } from './use-palette';

export type Glyph = typeof AnyIcon;

interface Props {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

/** Decoration only: screen readers never meet it. */
export function Icon({ glyph: Drawing, color = 'ink', size = 24 }: Props): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Drawing color={palette[color]} size={size} strokeWidth={2.25} />
    </View>
  );
}
