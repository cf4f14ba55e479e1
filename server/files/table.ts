import { Readable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';

import Papa from 'papaparse';

import { SERVER_LIMITS } from '../limits';
import { upTo } from './source';
import { type Columns, findHeader, type TableHeader } from './table-header';

const MAX_ROW_CHARS = 1024 * 1024;

/**
 * Call `validate` before using a row: it throws if a required cell is blank or there are too many cells.
 * A bad row that goes unused thus does no harm. An error thrown here is given the row's number.
 */
export type RowHandler<Name extends string> = (
  row: Record<Name, string>,
  validate: () => void,
  rowNumber: number,
) => void;

const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');

/** Some tools write the id 1 as 1.0, which would no longer match it in other tables. */
function tidy(cell = ''): string {
  const text = cell.trim();
  return text.endsWith('.0') ? text.replace(/^(\d+)\.0$/, '$1') : text;
}

async function* decode(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<string, undefined> {
  const decoder = new StringDecoder('utf8');
  for await (const chunk of bytes) yield decoder.write(chunk);
}

function parseRows<Name extends string>(
  text: Readable,
  header: TableHeader<Name>,
  onRow: RowHandler<Name>,
): Promise<unknown> {
  const { delimiter, newline, columns, width } = header;
  let [rowNumber, charsRead] = [0, 0];
  let cells: string[] = [];
  text.on('data', (chunk: string) => (charsRead += chunk.length));

  const cellAt = (place: number): string => (place < 0 ? '' : tidy(cells[place]));

  function validate(): void {
    const blank = columns.find(({ required, place }) => required && cellAt(place) === '');
    if (blank) throw new Error(`${blank.name} is missing`);
    if (cells.length > width && !isBlank(cells.slice(width)))
      throw new Error('it has more cells than the header');
  }

  function chunk({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    try {
      const misquoted = data[errors[0]?.row ?? data.length];
      for (cells of data) {
        if (++rowNumber <= header.row || isBlank(cells)) continue;
        // The rows after it may have been swallowed, so this fails even in a row that goes unused.
        if (cells === misquoted) throw new Error('a quotation mark is out of place');
        const row = {} as Record<Name, string>;
        for (const { name, place } of columns) row[name] = cellAt(place);
        onRow(row, validate, rowNumber);
      }
    } catch (cause) {
      throw new Error(`row ${rowNumber}`, { cause });
    }
    if (charsRead - meta.cursor > MAX_ROW_CHARS) throw new Error(`row ${rowNumber + 1} never ends`);
  }

  return new Promise((complete, error) => {
    // Papa stops listening at a bad row, and a damaged file may fail after that.
    text.on('error', error);
    Papa.parse<string[], Readable>(text, { delimiter, newline, chunk, complete, error });
  });
}

/** Streams a CSV table as people save it: any separator, column order, letter case, title or blank rows. */
export async function readTable<Name extends string>(
  fileName: string,
  bytes: AsyncIterable<Uint8Array>,
  columns: Columns<Name>,
  onRow: RowHandler<Name>,
): Promise<void> {
  const chunks = decode(upTo(SERVER_LIMITS.tableBytes, bytes));
  const text = Readable.from(chunks);
  try {
    const { value: opening = '' } = await chunks.next();
    const header = findHeader(opening, columns);
    text.unshift(opening);
    await parseRows(text, header, onRow);
  } catch (cause) {
    throw new Error(fileName, { cause });
  } finally {
    text.destroy();
  }
}

/** A cell's number, within a range. A decimal comma is read as a point. */
export function numberIn<Name extends string>(
  row: Record<Name, string>,
  name: Name,
  min: number,
  max: number,
): number {
  const text = row[name];
  const value = text === '' ? NaN : Number(text) || Number(text.replace(',', '.'));
  if (value >= min && value <= max) return value;
  throw new Error(`${name} must be a number from ${min} to ${max}, not "${text.slice(0, 40)}"`);
}
