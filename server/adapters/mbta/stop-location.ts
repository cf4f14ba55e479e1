import { spokenName } from '../../../src/core/wording/spoken-names';

const PLATFORM = /\b(busway|berth|platform|lane \d|bay \w\b|parking lot)/i;

/** The busway or berth in a platform's name. On the Silver Line that field holds a destination instead. */
export const platformOf = (platformName: string): string => (PLATFORM.test(platformName) ? platformName : '');

export const streetOf = (_stopName: string, onStreet: string): string => spokenName(onStreet);
