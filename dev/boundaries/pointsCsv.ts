import { parse } from 'papaparse';

export interface Point {
  lat: number;
  lon: number;
}

interface Row {
  line: number;
  fields: string[];
}

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** The rows that are not blank lines, each with the line of the file on which it starts. */
function readRows(text: string): Row[] {
  const { data, errors } = parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter: ',' });
  let nextLine = 1;
  const rows = data.map((fields) => {
    const line = nextLine;
    // A quoted field may hold line breaks of its own.
    nextLine += fields.join('').split('\n').length;
    return { line, fields: fields.map((field) => field.trim()) };
  });
  const [error] = errors;
  if (error) throw new Error(`line ${rows[error.row ?? 0].line}: ${error.message}`);
  return rows.filter(({ fields }) => fields.length > 1 || fields[0] !== '');
}

function columnReader(header: Row, name: string): (row: Row) => number {
  const column = header.fields.findIndex((field) => field.toLowerCase() === name);
  if (column < 0) throw new Error(`line ${header.line}: the header has no "${name}" column`);
  return ({ line, fields }) => {
    const field = fields[column] ?? '';
    if (!DECIMAL.test(field)) throw new Error(`line ${line}: ${name} "${field}" is not a number`);
    return Number(field);
  };
}

/** Reads the `lat` and `lon` columns, or throws an error that names the first bad line. */
export function parsePoints(text: string): Point[] {
  const [header = { line: 1, fields: [] }, ...rows] = readRows(text);
  const readLat = columnReader(header, 'lat');
  const readLon = columnReader(header, 'lon');
  return rows.map((row) => ({ lat: readLat(row), lon: readLon(row) }));
}
