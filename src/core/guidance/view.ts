import { joinSentences, type Translate } from '../wording/sentences';
import { cluePlace, listHeading } from './clues/words';
import { isFarOff } from './ending';
import { directionPhrase, distancePhrase } from './position/words';
import { usesBeacon } from './proximity';
import { signalWarningKey } from './signal';
import type { GuidanceState } from './state';
import { acrossWords, isAcross } from './street';
import type { GuidanceView } from './types';

export const beaconLine = (state: GuidanceState, t: Translate): string | null =>
  usesBeacon(state) ? t(`guidance.beaconLine.${state.beacon.trouble ?? state.beacon.level}`) : null;

function warningLine(state: GuidanceState, t: Translate): string | null {
  const { phase, overshoot, beacon, signal } = state;
  if (phase === 'ended') return null;
  if (phase === 'arrived') return isFarOff(state) ? t('guidance.position.farOff') : null;
  const signalKey = signalWarningKey(state);
  const gpsOvershoot = signal !== 'lost' && overshoot?.warned && t(`guidance.overshoot.${overshoot.warned}`);
  const passed = beacon.level === 'passed' ? t('guidance.beacon.passed') : gpsOvershoot;
  return (
    joinSentences([
      ...new Set(state.closures.map(({ lead }) => lead)),
      state.stop.inRoadway && t('guidance.briefing.roadway'),
      passed,
      isAcross(state) && acrossWords(t, state.stop),
      signalKey && t(signalKey),
    ]) || null
  );
}

export function guidanceView(state: GuidanceState, t: Translate): GuidanceView {
  const { phase, list, settings, endReason } = state;
  const sighting = phase !== 'ended' && state.signal !== 'lost' ? state.sighting : null;
  const clue = list?.clues[list.index];
  return {
    phase,
    distance: sighting && distancePhrase(t, sighting, settings.units),
    direction: sighting && directionPhrase(t, sighting),
    clueId: clue?.id ?? null,
    listHeading: list && clue ? listHeading(t, list) : null,
    cluePlace: list && clue ? cluePlace(t, list, list.index, settings.units) : null,
    clueText: clue?.text ?? null,
    clueIndex: list?.index ?? 0,
    clueCount: list?.clues.length ?? 0,
    pickedBearingDeg: state.pickedBearingDeg,
    beaconLine: beaconLine(state, t),
    warning: warningLine(state, t),
    ending: endReason && t(`guidance.ending.${endReason}`),
  };
}
