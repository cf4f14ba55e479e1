import type { LatLon } from '@/core/geometry';
import type { Stop } from '@/core/models/stop';

export interface MapProps {
  center: LatLon;
  stops: Stop[];
  onOpen(stop: Stop): void;
}
