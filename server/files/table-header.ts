import Papa from 'papaparse';

export interface Columns<Name extends string> {
  /** Each must be in the header, and filled in every row. */
  required: readonly Name[];
  optional?: readonly Name[];
  /** Other headings that mean a column. */
  aliases?: Partial<Record<Name, string[]>>;
}

export interface TableHeader<Name extends string> {
  delimiter: string;
  newline: '\n' | '\r';
  /** The header's row, counted from 1 as a spreadsheet does. */
  row: number;
  /** Each column's place in a row; -1 when it is absent. */
  columns: { name: Name; place: number; required: boolean }[];
  width: number;
}

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 30;

/** "Stop ID", "stopId" and "stop_id" are one heading. */
const headingKey = (text: string): string => text.toLowerCase().replace(/[^a-z\d]/g, '');

/** Finds the header in a table's opening text, below any title, by the columns that it must have. */
export function findHeader<Name extends string>(opening: string, columns: Columns<Name>): TableHeader<Name> {
  if (opening.trim() === '') throw new Error('it is empty');
  const newline = opening.includes('\n') ? '\n' : '\r';
  let fewestMissing = columns.required;

  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(opening, { delimiter, newline, preview: ROWS_SEARCHED });
    for (const [index, cells] of rows.entries()) {
      const headings = cells.map(headingKey);
      const placesOf = (name: Name): number[] => {
        const keys = [name, ...(columns.aliases?.[name] ?? [])].map(headingKey);
        return headings.flatMap((heading, place) => (keys.includes(heading) ? [place] : []));
      };
      const missing = columns.required.filter((name) => placesOf(name).length === 0);
      if (missing.length < fewestMissing.length) fewestMissing = missing;
      if (missing.length > 0) continue;

      const names = [...columns.required, ...(columns.optional ?? [])];
      const repeated = names.find((name) => placesOf(name).length > 1);
      if (repeated) throw new Error(`its header has two columns for ${repeated}`);
      const places = names.map((name) => ({
        name,
        place: placesOf(name)[0] ?? -1,
        required: columns.required.includes(name),
      }));
      return { delimiter, newline, row: index + 1, columns: places, width: cells.length };
    }
  }
  const hint =
    fewestMissing.length === columns.required.length ? ' (it must be CSV in UTF-8, with a header)' : '';
  throw new Error(`it has no column named ${fewestMissing.join(' or ')}${hint}`);
}
