import { joinSentences, type Translate } from '../wording/sentences';
import { cluePlace } from './clues/words';
import { directionPhrase, distancePhrase } from './position/words';
import { usesBeacon } from './proximity';
import { signalWarningKey } from './signal';
import type { GuidanceState } from './state';
import type { GuidanceView } from './types';

export const beaconLine = ({ stop, settings, beacon }: GuidanceState, t: Translate): string | null =>
  usesBeacon(stop, settings) ? t(`guidance.beaconLine.${beacon.trouble ?? beacon.level}`) : null;

function warningLine(state: GuidanceState, t: Translate): string | null {
  const { overshoot, beacon, signal } = state;
  const signalKey = signalWarningKey(state);
  const gpsOvershoot = signal !== 'lost' && overshoot?.warned && t(`guidance.overshoot.${overshoot.warned}`);
  const passed = beacon.level === 'passed' ? t('guidance.beacon.passed') : gpsOvershoot;
  return joinSentences([passed, signalKey && t(signalKey)]) || null;
}

export function guidanceView(state: GuidanceState, t: Translate): GuidanceView {
  const { phase, list, settings } = state;
  const active = phase === 'approach' || phase === 'clues';
  const sighting = active && state.signal !== 'lost' ? state.sighting : null;
  const clue = list?.clues[list.index];
  return {
    phase,
    distance: sighting && distancePhrase(t, sighting, settings.units),
    direction: sighting && directionPhrase(t, sighting),
    clueId: clue?.id ?? null,
    cluePlace: list && clue ? cluePlace(t, list, list.index, settings.units) : null,
    clueText: clue?.text ?? null,
    clueIndex: list?.index ?? 0,
    clueCount: list?.clues.length ?? 0,
    bearingDeg: list?.bearingDeg ?? null,
    pickedBearingDeg: state.pickedBearingDeg,
    beaconLine: active ? beaconLine(state, t) : null,
    warning: active ? warningLine(state, t) : null,
  };
}
