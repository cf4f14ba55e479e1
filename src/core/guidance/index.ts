export { stopBriefing } from './briefing';
export { readClues } from './clues/words';
export { startGuidance, stepGuidance } from './engine';
export { practiceSetup, scriptedWalk } from './practice';
export { usesBeacon } from './proximity';
export type { GuidanceStep } from './state';
export type * from './types';
export { guidanceView } from './view';
