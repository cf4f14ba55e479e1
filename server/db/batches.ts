const BATCH_ROWS = 500;

/** Splits rows for insertion, since SQLite caps the parameters of one statement. */
export const inBatches = <T>(rows: T[]): T[][] =>
  Array.from({ length: Math.ceil(rows.length / BATCH_ROWS) }, (_, index) =>
    rows.slice(index * BATCH_ROWS, (index + 1) * BATCH_ROWS),
  );
