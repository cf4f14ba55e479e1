import { createReadStream } from 'node:fs';

import type { Beacon } from '../../src/core/models/stop';
import { numberIn, readTable } from '../files/table';
import type { Columns } from '../files/table-header';

type Column = 'stopId' | 'uuid' | 'major' | 'minor' | 'txPowerDbm' | 'active';
type Row = Record<Column, string>;

const COLUMNS: Columns<Column> = {
  required: ['stopId', 'uuid', 'major', 'minor', 'txPowerDbm'],
  optional: ['active'],
  aliases: { stopId: ['stop'], txPowerDbm: ['txPower', 'measuredPower'], active: ['isActive', 'enabled'] },
};

function uuidIn({ uuid }: Row): string {
  const parts = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/.exec(uuid.toLowerCase().replace(/[{}\s-]/g, ''));
  if (!parts || /[^\da-f]/.test(parts[0]))
    throw new Error(`uuid must be 32 hexadecimal digits, not "${uuid}"`);
  return parts.slice(1).join('-');
}

function wholeNumberIn(row: Row, name: Column, min: number, max: number): number {
  const text = row[name].replace(/^[−–]/, '-').replace(/\s*dBm$/i, '');
  // "1,200" and "1.200" are 1200 in some countries and 1.2 in others.
  if (!/^[+-]?\d+([.,]00?)?$/.test(text)) {
    throw new Error(`${name} must be a whole number with no separators, not "${row[name]}"`);
  }
  return numberIn({ ...row, [name]: text }, name, min, max);
}

function activeIn({ active }: Row): boolean {
  if (/^(|true|t|yes|y|1|on|active)$/i.test(active)) return true;
  if (/^(false|f|no|n|0|off|inactive)$/i.test(active)) return false;
  throw new Error(`active must be yes or no, not "${active}"`);
}

/** Reads the operator's list of beacons, or fails at its first bad row. */
export async function readBeaconFile(path: string, stopIds: ReadonlySet<string>): Promise<Beacon[]> {
  const beacons: Beacon[] = [];
  const rowOfId = new Map<string, number>();
  await readTable(path, createReadStream(path), COLUMNS, (row, validate, rowNumber) => {
    validate();
    if (!stopIds.has(row.stopId)) throw new Error(`no bus stop has the id "${row.stopId}"`);
    const uuid = uuidIn(row);
    const [major, minor] = [wholeNumberIn(row, 'major', 0, 65535), wholeNumberIn(row, 'minor', 0, 65535)];
    const id = `${uuid}:${major}:${minor}`;
    if (rowOfId.has(id)) throw new Error(`it has the same uuid, major and minor as row ${rowOfId.get(id)}`);
    rowOfId.set(id, rowNumber);
    const txPowerDbm = wholeNumberIn(row, 'txPowerDbm', -127, -1);
    beacons.push({ id, stopId: row.stopId, uuid, major, minor, txPowerDbm, active: activeIn(row) });
  });
  if (beacons.length === 0) throw new Error(`${path} lists no beacons`);
  return beacons;
}
