import { StringDecoder } from 'node:string_decoder';

import Papa from 'papaparse';

import { SERVER_LIMITS } from '../limits';
import { upTo } from './source';
import { type Columns, findHeader, type TableHeader } from './table-header';

/** Text is parsed this much at a time, so that its cells are garbage before V8 would move them to its old heap. */
const SLICE_BYTES = 16 * 1024;
const MAX_ROW_CHARS = 1024 * 1024;

/** `row` is reused for the next row, so copy what you keep. An error thrown here is given the row's number. */
export type RowHandler<Name extends string> = (row: Record<Name, string>, rowNumber: number) => void;

const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');

/** Returns a function that handles the whole rows in some text and gives back the unfinished one. */
function rowParser<Name extends string>(
  header: TableHeader<Name>,
  required: number,
  onRow: RowHandler<Name>,
): (text: string, isLast: boolean) => string {
  const { delimiter, newline, places } = header;
  const row = Object.fromEntries(places.map(([name]) => [name, ''])) as Record<Name, string>;
  const present = places.filter(([, place]) => place >= 0);
  let rowNumber = 0;

  function handle(cells: string[]): void {
    for (let column = 0; column < present.length; column++) {
      const [name, place] = present[column]!;
      const value = cells[place]?.trim() ?? '';
      if (value === '' && column < required) {
        if (isBlank(cells)) return;
        throw new Error(`${name} is missing`);
      }
      row[name] = value;
    }
    if (cells.length > header.width && !isBlank(cells.slice(header.width))) {
      throw new Error('it has more cells than the header');
    }
    onRow(row, rowNumber);
  }

  return (text, isLast) => {
    const parsed: Papa.ParseResult<string[]> = new Papa.Parser({ delimiter, newline }).parse(
      text,
      0,
      !isLast,
    );
    const brokenAt = parsed.errors[0]?.row;
    try {
      parsed.data.forEach((cells, index) => {
        if (++rowNumber <= header.row) return;
        if (index === brokenAt) throw new Error('a quotation mark is out of place');
        handle(cells);
      });
    } catch (cause) {
      throw new Error(`row ${rowNumber}`, { cause });
    }
    const unfinished = text.slice(parsed.meta.cursor);
    if (unfinished.length > MAX_ROW_CHARS) throw new Error(`row ${rowNumber + 1} never ends`);
    return unfinished;
  };
}

/** Streams a CSV table as people save it: any separator, column order, letter case, title or blank rows. */
export async function readTable<Name extends string>(
  fileName: string,
  bytes: AsyncIterable<Uint8Array>,
  columns: Columns<Name>,
  onRow: RowHandler<Name>,
): Promise<void> {
  const decoder = new StringDecoder('utf8');
  let parse: ReturnType<typeof rowParser> | undefined;
  let text = '';
  const flush = (isLast: boolean): void => {
    parse ??= rowParser(findHeader(text, columns), columns.required.length, onRow);
    text = parse(text, isLast);
  };
  try {
    for await (const chunk of upTo(SERVER_LIMITS.tableBytes, bytes)) {
      for (let start = 0; start < chunk.length; start += SLICE_BYTES) {
        text += decoder.write(chunk.subarray(start, start + SLICE_BYTES));
        if (text.length >= SLICE_BYTES) flush(false);
      }
    }
    flush(true);
  } catch (cause) {
    throw new Error(fileName, { cause });
  }
}

/** V8 keeps a whole slice of the file alive for as long as one cell cut from it, so copy a cell to keep many. */
export const detached = (cell: string): string => Buffer.from(cell).toString();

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
