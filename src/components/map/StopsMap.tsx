import type { ReactElement } from 'react';
import { View } from 'react-native';

import { hasMapTiles } from '@/services/device/environment';

import type { MapProps } from './map-props';
import { PlainPlot } from './PlainPlot';
import { TiledMap } from './TiledMap';

/** Hidden from screen readers, which get the same stops as a list. */
export function StopsMap(props: MapProps): ReactElement {
  return (
    <View aria-hidden testID="stops-map" className="overflow-hidden rounded-xl border border-line bg-card">
      {hasMapTiles() ? <TiledMap {...props} /> : <PlainPlot {...props} />}
    </View>
  );
}
