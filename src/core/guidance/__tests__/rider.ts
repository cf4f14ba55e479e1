import { DEFAULT_SETTINGS } from '@/core/models/settings';
import { t } from '@/i18n';
import { startNarrator } from '@/walk/narrator';

import { guidanceView } from '..';
import { simulateSpeech } from '../../../../scripts/replay/simulated-speech';
import { moveBy, offsetFrom } from '../../utils/geometry';

export const STOP = {
  id: 'elm',
  name: 'Elm St @ Oak St',
  spokenName: 'Elm Street at Oak Street',
  lat: 42.3666,
  lon: -71.1712,
  streetSide: 'south side of Elm Street, buses head east',
  busHeadingDeg: null,
  street: 'Elm Street',
  inRoadway: false,
  routeIds: ['70'],
  routes: [],
  outdoor: true,
  beaconPilot: false,
  beacons: [],
  clueCount: 3,
  neighbor: null,
};
/** On the south sidewalk of a street that runs east. */
export const STREET_STOP = { ...STOP, busHeadingDeg: 90 };
export const PILOT_STOP = { ...STOP, beaconPilot: true };

export const clue = (id, approachBearingDeg, distanceFromSignFt, status = 'approved') => ({
  id,
  kind: 'other',
  text: `Landmark ${id}.`,
  approachBearingDeg,
  distanceFromSignFt,
  status,
});
export const CLUES = [clue('mailbox', 90, 20), clue('wall', 270, 40), clue('fence', 90, 60)];

/** What a browser's geolocation leaves out. */
export const NO_COURSE = { courseDeg: null, speedMps: null };

export const START_MS = Date.UTC(2027, 0, 6, 12);

/** A rider and their phone, `fromM` from the stop and facing it on `headingDeg`. Each move takes a second. */
export function rider({ fromM = 100, headingDeg = 90, phone = {}, settings = {}, ...setup } = {}) {
  const fullSetup = { stop: STOP, clues: CLUES, settings: { ...DEFAULT_SETTINGS, ...settings }, ...setup };
  const { speech, runUntil, now } = simulateSpeech((text) =>
    self.heardOut.push({ text, pastM: offsetFrom(STOP, self.at).x }),
  );
  let mark = 0;

  const self = {
    state: null,
    cues: [],
    /** What the voice has finished, and how far east of the sign the rider was by then. */
    heardOut: [],
    speech,
    nowMs: START_MS,
    at: moveBy(STOP, headingDeg + 180, fromM),
    headingDeg,
    /** Overrides for every fix. */
    phone,

    send(input) {
      narrate(input);
      return self;
    },
    /** Seconds with no fix. */
    wait(seconds) {
      for (let i = 0; i < seconds; i++) {
        runUntil(now() + 1000);
        self.nowMs += 1000;
        self.send({ type: 'tick' });
      }
      return self;
    },
    fix(overrides = {}) {
      self.wait(1);
      const fix = { ...self.at, accuracyM: 5, courseDeg: null, speedMps: 0, timestampMs: self.nowMs };
      return self.send({ type: 'fix', fix: { ...fix, ...overrides, ...self.phone } });
    },
    stand(seconds) {
      for (let i = 0; i < seconds; i++) self.fix();
      return self;
    },
    walk(meters, speedMps = 1) {
      for (let i = 0; i < Math.round(meters / speedMps); i++) {
        self.at = moveBy(self.at, self.headingDeg, speedMps);
        self.fix({ courseDeg: self.headingDeg, speedMps });
      }
      return self;
    },
    turn(deg) {
      self.headingDeg = deg;
      return self;
    },
    beacon(...distances) {
      for (const distanceM of distances) self.fix().send({ type: 'beacon', distanceM });
      return self;
    },
    press: (control) => self.send({ type: 'press', control }),

    view: () => guidanceView(self.state, t),
    /** Leaves what has happened so far out of `cuesOf` and `heard`. */
    fromNow() {
      mark = self.cues.length;
      self.heardOut = [];
      return self;
    },
    cuesOf: (kind) => self.cues.slice(mark).filter((cue) => cue.kind === kind),
    heard: (topic) => self.cuesOf('say').flatMap((cue) => (!topic || cue.topic === topic ? cue.text : [])),
    lists: () => self.cuesOf('clues').map((cue) => cue.ids),
    pulses: () => self.cuesOf('pulse').map((cue) => cue.intervalMs),
  };
  const narrate = startNarrator(fullSetup, {
    speech,
    now: () => self.nowMs,
    onStep({ state, cues }) {
      self.state = state;
      self.cues.push(...cues);
    },
  });
  return self;
}
