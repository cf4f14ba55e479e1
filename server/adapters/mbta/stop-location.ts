import { spokenName } from '../../../src/core/wording/spoken-names';

/** The platforms of Columbus Avenue's center bus lanes, which no field marks. */
const ROADWAY_STOP_IDS = ['1188', '1215', '1216', '1265', '1266', '1743', '10413', '11413'];
const PLATFORM = /\b(busway|berth|platform|parking lot)\b/i;
const OFF_STREET = /busway|berth|terminal|parking|\blot\b/i;
const STREET_TYPE = / (street|avenue|road|drive|parkway|highway|boulevard|way|square|circle|rotary)$/i;
const HOUSE_NUMBER = /^(opposite )?(\d+[a-z]?( ?- ?\d+)? )?/i;
const ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');

/** "Hill Top Street" and "Hilltop Street" are one street, as are "7th Street" and "Seventh Street". */
const streetKey = (street: string): string =>
  street
    .toLowerCase()
    .replace(/\b([1-9])(st|nd|rd|th)\b/g, (_, digit: string) => ORDINALS[Number(digit) - 1]!)
    .replace(/[^a-z\d]/g, '');

/** The feed's street in full words, unless it is a ramp's inventory label or the stop's name gives another. */
function streetOf(stopName: string, onStreet: string): string {
  const street = spokenName(onStreet);
  const [named = '', crossing] = spokenName(stopName)
    .replace(HOUSE_NUMBER, '')
    .split(' - ')[0]!
    .split(/ (?:at|opposite) /);
  const [key, namedKey] = [streetKey(street), streetKey(named)];
  if (key === namedKey) return street;
  if (/^ramp\b/i.test(street) || key === streetKey(crossing ?? '')) return '';
  const namesStreet = crossing !== undefined || STREET_TYPE.test(named);
  return !namesStreet || key.includes(namedKey) || namedKey.includes(key) ? street : '';
}

function platformOf(name: string, code: string): string {
  // On the Silver Line the name holds a destination instead.
  const busway = PLATFORM.test(name) ? name : '';
  return code === '' || busway.split(' ').includes(code) ? busway : `${busway} Berth ${code}`.trim();
}

export interface StopLocation {
  /** False in a busway or parking lot, and where the feed does not say. */
  onStreet: boolean;
  street: string;
  platform: string;
  inRoadway: boolean;
}

export function locateStop(
  row: Record<'stop_id' | 'stop_name' | 'on_street' | 'platform_name' | 'platform_code', string>,
): StopLocation {
  const [place = ''] = row.stop_name.split(/@| opp | - /i);
  const onStreet = row.on_street !== '' && !OFF_STREET.test(`${place} ${row.on_street} ${row.platform_name}`);
  return {
    onStreet,
    street: onStreet ? streetOf(row.stop_name, row.on_street) : '',
    platform: platformOf(row.platform_name, row.platform_code),
    inRoadway: ROADWAY_STOP_IDS.includes(row.stop_id) || /\bmedian\b/i.test(row.platform_name),
  };
}
