import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

/** Protobuf makes up a zero for a field that the feed left out. This gives undefined instead. */
export const given = <T extends object, K extends keyof T>(message: T | null | undefined, field: K) =>
  (message && Object.hasOwn(message, field) ? message[field] : undefined) ?? undefined;

/** A feed's time, given in seconds, in milliseconds. */
export const toMs = (seconds: unknown): number | undefined => Number(seconds ?? 0) * 1000 || undefined;

export function decodeMessage(bytes: Uint8Array): { timestampMs: number; entities: realtime.IFeedEntity[] } {
  let message: realtime.FeedMessage;
  try {
    message = realtime.FeedMessage.decode(bytes);
  } catch (cause) {
    throw new Error('it is not GTFS-realtime', { cause });
  }
  // It lists only what has changed, so reading it as the whole feed would wipe out all else.
  if (message.header.incrementality === realtime.FeedHeader.Incrementality.DIFFERENTIAL)
    throw new Error('it is a differential message, and only full ones can be read');
  const timestampMs = toMs(message.header.timestamp);
  if (timestampMs === undefined) throw new Error('it has no timestamp');
  return { timestampMs, entities: message.entity.filter((entity) => !entity.isDeleted) };
}
