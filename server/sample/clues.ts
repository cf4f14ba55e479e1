import type { Clue } from '../../src/core/models/clue';

type SampleClue = [stop: number, bearingDeg: number, feet: number, kind: Clue['kind'], text: string];

export const APPROVED_CLUES: SampleClue[] = [
  [1, 90, 60, 'fence', 'An iron fence begins on your right. Follow it with your cane.'],
  [1, 90, 20, 'surface', 'The sidewalk changes from concrete to brick where the fence ends.'],
  [1, 90, 0, 'pole', 'The sign is on a square metal pole at the curb on your left, just past a bench.'],
  [
    1,
    270,
    45,
    'curb',
    'A driveway dips across the sidewalk. Listen for cars leaving the garage on your left.',
  ],
  [1, 270, 0, 'pole', 'The sign is on a square metal pole at the curb on your right, just before a bench.'],
  [2, 270, 50, 'building', 'A stone library wall runs along your right, with three steps at its door.'],
  [2, 270, 0, 'pole', 'The sign is on a wooden utility pole on your left, beside a glass shelter.'],
  [3, 270, 30, 'other', 'A mailbox stands at the curb on your right.'],
  [3, 270, 0, 'pole', 'The sign is on a round lamp post with a ridged base, on your right.'],
  [6, 90, 15, 'surface', 'A metal cellar door is set into the sidewalk. It is slippery when wet.'],
  [7, 0, 25, 'fence', 'A low brick wall on your right ends at a gate.'],
  [8, 180, 10, 'curb', 'The curb on your left rises to a raised boarding platform.'],
];

export const FLAGGED_CLUE: SampleClue = [
  4,
  270,
  25,
  'other',
  'A concrete planter narrows the sidewalk on your right.',
];
export const FLAG_REASON = 'The planter is on the left, not the right.';

export const PENDING_CLUE: SampleClue = [
  9,
  0,
  35,
  'building',
  'A ramp with a steel handrail juts out on your right.',
];

export const PROBLEM_REPORT = {
  stopId: 'sample-6',
  reason: 'The sign is leaning over the sidewalk at head height.',
};
