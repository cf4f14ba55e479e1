import { readFileSync, writeFileSync } from 'node:fs';

import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

const TIMES = ['timestamp', 'time', 'start', 'end'];

/** Copies a realtime capture as if it had been taken now, with some entities added. */
export function replayCapture(from: string, to: string, added: object[] = []): string {
  const message = realtime.FeedMessage.decode(readFileSync(from));
  const shift = Math.floor(Date.now() / 1000) - Number(message.header.timestamp);
  const moved = JSON.parse(JSON.stringify(message), (key, value) =>
    TIMES.includes(key) ? Number(value) + shift : value,
  );
  moved.entity.push(...added);
  writeFileSync(to, realtime.FeedMessage.encode(realtime.FeedMessage.fromObject(moved)).finish());
  return to;
}
