import { loadBeaconRanging } from '../../../modules/beacon-ranging';
import type { PacketSource } from './types';

export const rangeOnIos: PacketSource = (uuids, { onPacket, onUnavailable }) => {
  const ranging = loadBeaconRanging();
  const watches = [
    ranging.addListener('onPacket', onPacket),
    ranging.addListener('onFailure', onUnavailable),
  ];
  ranging.start(uuids).catch(onUnavailable);
  return () => {
    watches.forEach((watch) => watch.remove());
    // Nobody is listening any more, so there is nobody to tell.
    ranging.stop().catch(() => {});
  };
};
