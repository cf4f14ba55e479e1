import type { Stop } from '@/core/models/stop';
import type { LatLon } from '@/core/utils/geometry';

export interface MapProps {
  center: LatLon;
  stops: Stop[];
  onOpen(stop: Stop): void;
}
