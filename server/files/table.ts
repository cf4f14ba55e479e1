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

async function* decode(bytes: AsyncIterable<Uint8Array>): AsyncGenerator<string, undefined> {
  const decoder = new StringDecoder('utf8');
  for await (const chunk of bytes) yield decoder.write(chunk);
}

/** Gives `onCells` each row below the header that is not blank. */
function parseRows(
  text: Readable,
  { delimiter, newline, row: headerRow }: TableHeader<string>,
  onCells: (cells: string[], rowNumber: number) => void,
): Promise<unknown> {
  let [rowNumber, charsRead] = [0, 0];
  text.on('data', (chunk: string) => (charsRead += chunk.length));

  function chunk({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    try {
      data.forEach((cells, index) => {
        if (++rowNumber <= headerRow || isBlank(cells)) return;
        // The rows after it may have been swallowed, so this fails even in a row that goes unused.
        if (index === errors[0]?.row) throw new Error('a quotation mark is out of place');
        onCells(cells, rowNumber);
      });
    } catch (cause) {
      throw new Error(`row ${rowNumber}`, { cause });
    }
    if (charsRead - meta.cursor > MAX_ROW_CHARS) throw new Error(`row ${rowNumber + 1} never ends`);
  }

  return new Promise((complete, error) => {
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
    await parseRows(text, header, (cells, rowNumber) => {
      const row = {} as Record<Name, string>;
      for (const { name, place } of header.columns) row[name] = place < 0 ? '' : (cells[place]?.trim() ?? '');
      const validate = (): void => {
        for (const name of columns.required) if (row[name] === '') throw new Error(`${name} is missing`);
        if (!isBlank(cells.slice(header.width))) throw new Error('it has more cells than the header');
      };
      onRow(row, validate, rowNumber);
    });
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
