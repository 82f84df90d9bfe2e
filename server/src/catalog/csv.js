import { readFile, stat } from 'node:fs/promises';
import Papa from 'papaparse';
import { plainWords } from './words.js';

const MAX_MEGABYTES = 50;
const MAX_ROWS = 200_000;
const SEPARATORS = [',', ';', '\t', '|'];
const HEADER_WITHIN_ROWS = 20;

/** What is wrong with one value of a row, and how to put it right. */
export class CellError extends Error {
  constructor(column, fix) {
    super(fix);
    this.column = column;
  }
}

const refusal = (cause) => new Error(`${cause} Nothing was imported.`);
const headerKey = (title) => plainWords(title).join('');
const isBlank = (cell) => !cell.trim();

async function readText(file) {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw refusal(`There is no file at ${file}. Check the path.`);
  if (found.size > MAX_MEGABYTES * 2 ** 20) {
    throw refusal(`The file is over ${MAX_MEGABYTES} MB. Split it and import each part.`);
  }
  const bytes = await readFile(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw refusal('The file is not UTF-8 text. Save it as "CSV UTF-8".');
  }
}

/** The separator and row that name the most known columns. */
function findHeader(text, columns) {
  const candidates = SEPARATORS.flatMap((delimiter) =>
    Papa.parse(text, { delimiter, newline: '\n', preview: HEADER_WITHIN_ROWS }).data.map(
      (titles, row) => {
        const keys = titles.map(headerKey);
        const positions = Object.entries(columns).flatMap(([column, names]) => {
          const key = [column, ...names].map(headerKey).find((name) => keys.includes(name));
          return key ? [[column, keys.indexOf(key)]] : [];
        });
        return { delimiter, row, titles, keys, positions };
      },
    ),
  );
  return candidates.sort((a, b) => b.positions.length - a.positions.length)[0];
}

function checkHeader(header, required) {
  const missing = required.filter((name) => !header?.positions.some(([column]) => column === name));
  if (missing.length) {
    throw refusal(
      `The file has no column named ${missing.join(' or ')}. ` +
        `Start it with a header row that has ${required.join(', ')}.`,
    );
  }
  const twice = header.positions.find(([, at]) => header.keys.lastIndexOf(header.keys[at]) !== at);
  if (twice) {
    throw refusal(`Row ${header.row + 1}: two columns are named ${twice[0]}. Remove one of them.`);
  }
}

/**
 * Reads a CSV file as spreadsheets save it. `columns` maps each column to its other titles, and
 * `readRow` turns a row's cells into a record, gives null to skip it, or throws a CellError.
 */
export async function readCsv(file, { columns, required, readRow }) {
  const text = await readText(file);
  const header = findHeader(text, columns);
  checkHeader(header, required);

  const records = [];
  let skipped = 0;
  let row = 0;
  function step({ data: cells, errors }) {
    row += 1;
    if (row <= header.row + 1 || cells.every(isBlank)) return;
    if (errors.length) {
      throw refusal(`Row ${row}: a quotation mark is out of place. Close it, or double it.`);
    }
    if (cells.every((cell, at) => cell === header.titles[at])) return;
    const extra = cells.slice(header.titles.length).find((cell) => !isBlank(cell));
    if (extra) {
      throw refusal(
        `Row ${row}: ${quoted(extra)} is past the last column. ` +
          `Put quotes around a value that holds ${quoted(header.delimiter)}.`,
      );
    }
    if (records.length + skipped === MAX_ROWS) {
      throw refusal(`The file has over ${MAX_ROWS} rows. Split it and import each part.`);
    }
    const values = {};
    for (const [column, at] of header.positions) values[column] = cells[at]?.trim();
    try {
      const record = readRow(values);
      if (record) records.push(record);
      else skipped += 1;
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      const value = values[error.column];
      throw refusal(
        `Row ${row}: ${error.column} is ${value ? quoted(value) : 'empty'}. ${error.message}`,
      );
    }
  }
  Papa.parse(text, { delimiter: header.delimiter, newline: '\n', step });
  if (records.length + skipped === 0) throw refusal('The file has no rows below its header.');
  return { records, skipped };
}

const quoted = (value) => JSON.stringify(value.length > 80 ? `${value.slice(0, 80)}…` : value);
