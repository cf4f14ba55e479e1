import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Fix } from '@/core/models/position';
import type { LocationAccess } from '@/services/position/position-source';
import { followRider, usePosition } from '@/stores/position';

export interface RiderPosition {
  access: LocationAccess | null;
  fix: Fix | null;
}

/** The rider's position, watched while this screen is in view. A hidden screen keeps its last one. */
export function useRiderPosition(): RiderPosition {
  useFocusEffect(followRider);
  const focused = useIsFocused();
  const [held, setHeld] = useState<Fix | null>(null);
  const fix = usePosition((position) => (focused ? position.fix : held));
  if (fix !== held) setHeld(fix);
  return { access: usePosition((position) => position.access), fix };
}
