import { transit_realtime as realtime } from 'gtfs-realtime-bindings';

import { LIMITS } from '../../../src/core/models/limits';
import { type AlertScope, alertScopeSchema, type BusAlert } from '../../../src/core/models/realtime';
import type { AlertsSnapshot } from '../../realtime/snapshots';
import { inFullWords } from './alert-text';
import { decodeMessage, given, toMs } from './realtime-message';

const BUS = 3;
const EFFECTS = new Map<unknown, BusAlert['effect']>([
  [realtime.Alert.Effect.NO_SERVICE, 'closed'],
  [realtime.Alert.Effect.STOP_MOVED, 'moved'],
  [realtime.Alert.Effect.DETOUR, 'bypassed'],
]);
/** A feed may write "no end" as a time too large for a date. */
const LATEST_MS = Date.UTC(9999, 0);

/** The reference's order: our language, then the text with no language tag. */
function inEnglish(text: realtime.ITranslatedString | null | undefined): string {
  const translations = text?.translation ?? [];
  const best =
    translations.find(({ language }) => /^en\b/i.test(language ?? '')) ??
    translations.find(({ language }) => !language) ??
    translations[0];
  return best?.text.trim() ?? '';
}

/** Nothing for a train, or for one trip, since a cancelled bus closes no stop. */
function scopeOf(entity: realtime.IEntitySelector): AlertScope | [] {
  const { agencyId, stopId, trip } = entity;
  const routeType = given(entity, 'routeType');
  const routeId = entity.routeId || trip?.routeId;
  const isForBuses = routeType === undefined ? Boolean(agencyId || stopId || routeId) : routeType === BUS;
  if (!isForBuses || trip?.tripId || trip?.startTime) return [];
  const directionId = given(entity, 'directionId') ?? given(trip, 'directionId');
  const scope = { stopId: stopId || undefined, routeId: routeId || undefined, directionId };
  return alertScopeSchema.safeParse(scope).data ?? [];
}

function toTime(seconds: unknown): string | undefined {
  const ms = toMs(seconds);
  return ms === undefined ? undefined : new Date(Math.min(ms, LATEST_MS)).toISOString();
}

function toAlert({ id, alert }: realtime.IFeedEntity): BusAlert | [] {
  const effect = EFFECTS.get(alert?.effect);
  if (!alert || !effect) return [];
  const scopes = (alert.informedEntity ?? []).flatMap(scopeOf);
  const [header, description] = [inEnglish(alert.headerText), inEnglish(alert.descriptionText)];
  // When an alert names only routes, its description is all that tells which stops are affected.
  const needsDescription = !header || scopes.some(({ stopId }) => !stopId);
  // No period at all means always.
  const periods = alert.activePeriod?.length ? alert.activePeriod : [{}];
  return {
    id: id.slice(0, LIMITS.idMax) || effect,
    effect,
    text: inFullWords(needsDescription ? `${header}\n${description.replace(header, '')}` : header),
    periods: periods.map(({ start, end }) => ({ start: toTime(start), end: toTime(end) })),
    scopes,
  };
}

export function readAlerts(bytes: Uint8Array): AlertsSnapshot {
  const { timestampMs, entities } = decodeMessage(bytes);
  return { timestampMs, alerts: entities.flatMap(toAlert) };
}
