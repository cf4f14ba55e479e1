export { beaconMayNeedScreen, createBeaconScanner } from './device-scanner';
export { createScriptedScanner } from './scripted-scanner';
export type { BeaconScanner } from './types';
