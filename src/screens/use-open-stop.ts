import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Stop } from '@/core/models/stop';
import type { ScreenProps } from '@/navigation/route-types';

/** Keeps its identity, so that a list's rows do not re-render. */
export function useOpenStop(
  screen: 'StopDetail' | 'VolunteerStop',
): (stop: Pick<Stop, 'id' | 'spokenName'>) => void {
  const navigation = useNavigation<ScreenProps<'Home'>['navigation']>();
  return useCallback(
    (stop) => navigation.navigate(screen, { stopId: stop.id, stopName: stop.spokenName }),
    [navigation, screen],
  );
}
