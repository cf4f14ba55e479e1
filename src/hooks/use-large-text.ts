import { useWindowDimensions } from 'react-native';

import { textScale } from '@/services/text-scale';

export const useTextScale = (): number => textScale(useWindowDimensions().fontScale);

/** From this size, parts that sit side by side stack instead. */
export const useLargeText = (): boolean => useTextScale() >= 1.5;
