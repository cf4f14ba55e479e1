import type { ReactElement } from 'react';
import MapView, { Marker } from 'react-native-maps';

import { CountBadge } from './CountBadge';
import type { MapProps } from './map-props';

const SPAN_DEG = 0.005;
const SIZE = { height: 320 };

export function TiledMap({ center, stops, onOpen }: MapProps): ReactElement {
  const region = {
    latitude: center.lat,
    longitude: center.lon,
    latitudeDelta: SPAN_DEG,
    longitudeDelta: SPAN_DEG,
  };
  return (
    <MapView style={SIZE} initialRegion={region} showsUserLocation toolbarEnabled={false}>
      {stops.map((stop) => (
        <Marker
          key={stop.id}
          coordinate={{ latitude: stop.lat, longitude: stop.lon }}
          onPress={() => onOpen(stop)}
        >
          <CountBadge count={stop.clueCount} />
        </Marker>
      ))}
    </MapView>
  );
}
