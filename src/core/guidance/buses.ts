import { speakingTimeMs } from '../models/speech';
import { type Draft, firstTime, say } from './draft';
import { isWaiting } from './state';
import type { AwaitedBus } from './types';

/** A little over two minutes, since waits are rounded down. */
const SOON_MS = 135_000;
const ARRIVING_MS = 60_000;
/** A time this much later than the one announced is another bus, or a delay worth hearing of. */
const ANOTHER_BUS_MS = 90_000;

function sayBus(draft: Draft, { service, waitMs }: AwaitedBus, text: string): void {
  const { state } = draft;
  const told = { dueAtMs: state.nowMs + waitMs, arriving: waitMs < ARRIVING_MS };
  if (waitMs <= SOON_MS) state.toldBuses = { ...state.toldBuses, [service]: told };
  firstTime(draft, 'nextBus');
  say(draft, `bus:${service}`, 'normal', text);
}

/** Once a walk, as soon as there are times and room to say them. */
export function announceNextBus(draft: Draft, roomMs = Infinity): void {
  const { state, t } = draft;
  const [bus] = state.buses;
  if (!bus || state.told.includes('nextBus')) return;
  const text = t('guidance.bus.next', { bus: bus.words });
  if (speakingTimeMs(text) <= roomMs) sayBus(draft, bus, text);
}

/** Tells a waiting rider of their bus at two minutes, and again when it is arriving. */
export function announceComingBus(draft: Draft): void {
  const { state, t } = draft;
  if (!isWaiting(state)) return;
  const bus = state.buses.find(({ service, waitMs }) => {
    const told = state.toldBuses[service];
    if (!told || state.nowMs + waitMs - told.dueAtMs > ANOTHER_BUS_MS) return waitMs <= SOON_MS;
    return !told.arriving && waitMs < ARRIVING_MS;
  });
  if (bus) sayBus(draft, bus, t('guidance.bus.coming', { bus: bus.words }));
}
