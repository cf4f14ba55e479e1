export { createBeaconScanner } from './device-scanner';
export { createScriptedScanner } from './scripted-scanner';
export type { BeaconReading, BeaconScanner } from './types';
