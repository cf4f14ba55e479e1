import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TapArea } from '@/components/ui/TapArea';
import { offsetFrom } from '@/core/geometry';

import { CountBadge } from './CountBadge';
import type { MapProps } from './map-props';

const LEAST_REACH_M = 100;
/** The share of the plot, each way from its middle, that the farthest stop takes. */
const SPREAD_PERCENT = 40;

/** Markers on a plain ground with north up, for where there are no map tiles. */
export function PlainPlot({ center, stops, onOpen }: MapProps): ReactElement {
  const placed = stops.map((stop) => ({ stop, ...offsetFrom(center, stop) }));
  const reachM = Math.max(LEAST_REACH_M, ...placed.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]));
  const percent = (meters: number): DimensionValue => `${50 + (meters / reachM) * SPREAD_PERCENT}%`;

  return (
    <View className="aspect-square w-full max-w-[360px] items-center justify-center self-center">
      <View className="absolute h-full w-[1px] bg-line" />
      <View className="absolute h-[1px] w-full bg-line" />
      <Icon glyph={LocateFixed} />
      {placed.reverse().map(({ stop, x, y }) => (
        <TapArea
          key={stop.id}
          testID={`marker-${stop.id}`}
          onPress={() => onOpen(stop)}
          className="absolute -ml-4 -mt-4"
          style={{ left: percent(x), top: percent(-y) }}
        >
          <CountBadge count={stop.clueCount} />
        </TapArea>
      ))}
    </View>
  );
}
