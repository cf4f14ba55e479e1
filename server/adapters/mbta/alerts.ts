import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

import { decodeMessage, given, toMs } from './realtime-message';
import { LIMITS } from '../../../src/core/models/limits';
import { addTo } from '../../../src/core/utils/collections';
import type { Snapshot, StopNotice } from '../../realtime/snapshots';

const BUS = 3;
const EFFECTS = new Map<unknown, StopNotice['effect']>([
  [realtime.Alert.Effect.NO_SERVICE, 'closed'],
  [realtime.Alert.Effect.STOP_MOVED, 'moved'],
  [realtime.Alert.Effect.DETOUR, 'bypassed'],
]);

function inEnglish(text: realtime.ITranslatedString | null | undefined): string {
  const translations = text?.translation ?? [];
  return (
    (translations.find(({ language }) => language?.startsWith('en')) ?? translations[0])?.text.trim() ?? ''
  );
}

/** Only an entity that names a stop counts: a route-wide detour or one cancelled trip does not close it. */
function scopesByStop(alert: realtime.IAlert): Map<string, StopNotice['scopes']> {
  const scopes = new Map<string, StopNotice['scopes']>();
  for (const entity of alert.informedEntity ?? []) {
    if (!entity.stopId || entity.trip?.tripId || (given(entity, 'routeType') ?? BUS) !== BUS) continue;
    addTo(scopes, entity.stopId, {
      feedRouteId: entity.routeId || entity.trip?.routeId || undefined,
      directionId: given(entity, 'directionId') ?? given(entity.trip, 'directionId'),
    });
  }
  return scopes;
}

export function readAlerts(bytes: Uint8Array): Snapshot<StopNotice> {
  const { timestampMs, entities } = decodeMessage(bytes);
  const byStopId = new Map<string, StopNotice[]>();
  for (const { id, alert } of entities) {
    const effect = EFFECTS.get(alert?.effect);
    if (!alert || !effect) continue;
    // No period at all means always.
    const ranges = alert.activePeriod?.length ? alert.activePeriod : [{}];
    const notice = {
      id: id.slice(0, LIMITS.idMax) || effect,
      effect,
      text: inEnglish(alert.headerText) || inEnglish(alert.descriptionText),
      periods: ranges.map(({ start, end }) => ({ startMs: toMs(start) ?? 0, endMs: toMs(end) ?? Infinity })),
    };
    for (const [stopId, scopes] of scopesByStop(alert)) addTo(byStopId, stopId, { ...notice, scopes });
  }
  return { timestampMs, byStopId };
}
