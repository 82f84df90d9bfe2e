import { cleanText } from '#core';
import { CellError } from './csv.js';

// What spreadsheets and database exports put where there is no value.
const NO_VALUE = /^(-+|#?n\/a|null|none|\\N)?$/i;

export const isEmpty = (cell) => !cell || NO_VALUE.test(cleanText(cell));

/** Reads one cell with a schema from core, or with a function that gives undefined for a bad value. */
export function readCell(cells, column, reader, fix) {
  const cell = cells[column] ?? '';
  const value = reader.safeParse ? reader.safeParse(cell).data : reader(cleanText(cell));
  if (value === undefined || isEmpty(cell)) throw new CellError(column, fix);
  return value;
}

export const readOptionalCell = (cells, column, reader, fix) =>
  isEmpty(cells[column]) ? null : readCell(cells, column, reader, fix);
