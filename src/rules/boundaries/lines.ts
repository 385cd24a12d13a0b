import rows from '../../../assets/boundaries/lines.json';
import { JURISDICTIONS, UNKNOWN } from '../jurisdictions';
import type { Jurisdiction } from '../jurisdictions';
import { edgesOfPath } from './edges';
import type { Box } from './edges';
import { decodePath } from './polyline';

/** A row of the boundary file: a stretch of line, who lies on each hand, and its box. */
export type LineRow = [
  left: Jurisdiction,
  right: Jurisdiction,
  west: number,
  south: number,
  east: number,
  north: number,
  path: string,
];

export const LINE_ROWS = rows as LineRow[];

/** Each region's code, by its number. */
export const REGION_CODES: Jurisdiction[] = [UNKNOWN, ...JURISDICTIONS];

export interface Line extends Box {
  flip: number;
  text: string;
  shape: LineShape | undefined;
}

interface LineShape {
  edges: Int32Array;
  firstY: number;
  lastY: number;
}

let lines: Line[] | undefined;

export function allLines(): Line[] {
  // Rows are read by index because Hermes runs an iterator for each destructured array.
  return (lines ??= LINE_ROWS.map((row) => ({
    flip: REGION_CODES.indexOf(row[0]) ^ REGION_CODES.indexOf(row[1]),
    west: row[2],
    south: row[3],
    east: row[4],
    north: row[5],
    text: row[6],
    shape: undefined,
  })));
}

/** Decodes a line the first time that it is needed. */
export function shapeOf(line: Line): LineShape {
  if (line.shape) return line.shape;
  const path = decodePath(line.text);
  const edges = edgesOfPath(path, line.flip);
  return (line.shape = { edges, firstY: path[1], lastY: path[path.length - 1] });
}
