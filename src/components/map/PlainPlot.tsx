import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TapArea } from '@/components/ui/TapArea';

import { CountBadge } from './CountBadge';
import type { MapProps } from './map-props';
import { CELLS_EACH_WAY, plotCells } from './plot-cells';

const percent = (cells: number): DimensionValue => `${50 + (cells * 100) / (CELLS_EACH_WAY * 2 + 1)}%`;

/** Markers on a plain ground with north up, for where there are no map tiles. */
export function PlainPlot({ center, stops, onOpen }: MapProps): ReactElement {
  return (
    <View className="aspect-square w-full max-w-[360px] items-center justify-center self-center">
      <View className="absolute h-full w-[1px] bg-line" />
      <View className="absolute h-[1px] w-full bg-line" />
      <Icon glyph={LocateFixed} />
      {plotCells(center, stops).map(({ place: stop, east, north }) => (
        <TapArea
          key={stop.id}
          testID={`marker-${stop.id}`}
          onPress={() => onOpen(stop)}
          className="absolute -ml-4 -mt-4"
          style={{ left: percent(east), top: percent(-north) }}
        >
          <CountBadge count={stop.clueCount} />
        </TapArea>
      ))}
    </View>
  );
}
