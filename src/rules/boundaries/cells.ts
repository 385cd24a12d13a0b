// The index: the map is cut into square tiles, and a square with many edges into smaller squares.
// Each knows the region at its south-west corner, so a lookup only walks from there to the point.
// A square is built when a point first falls in it, so a trip pays only for the land it covers.
import { copyEdgesIn, EDGE_SIZE, flipsOnWalk } from './edges';
import type { Box, Region } from './edges';
import { allLines, shapeOf } from './lines';
import type { Line } from './lines';
import { UNITS_PER_DEGREE } from './polyline';

/** A tile's side is 2^16 units, about 73 km from south to north. */
const TILE_BITS = 16;
/** A crowded square splits into 2^3 by 2^3. */
const SPLIT_BITS = 3;
const SPLIT_MASK = (1 << SPLIT_BITS) - 1;
const SMALLEST_BITS = 7;
const MAX_LEAF_EDGES = 16;

const FIRST_COLUMN = (-180 * UNITS_PER_DEGREE) >> TILE_BITS;
const FIRST_ROW = (-90 * UNITS_PER_DEGREE) >> TILE_BITS;
const COLUMNS = -2 * FIRST_COLUMN;
const ROWS = -2 * FIRST_ROW;

/** `~region` for a square that no line enters, else where its cell starts. 0 is not yet built. */
type Square = number;

// A cell is a run of numbers: these fields, a Square for each child unless it is a leaf, its edges.
const CORNER = 0;
const EDGES_START = 1;
const EDGES_END = 2;
const CHILDREN = 3;
const CHILD_COUNT = 1 << (2 * SPLIT_BITS);

const tiles = new Int32Array(ROWS * COLUMNS);
const linesByRow = new Map<number, Line[]>();
let cells = new Int32Array(0);
/** Starts at 1, so that no cell is taken for an unbuilt square. */
let cellsEnd = 1;

function makeRoom(end: number): void {
  if (end <= cells.length) return;
  const larger = new Int32Array(2 * end);
  larger.set(cells);
  cells = larger;
}

/** Completes a cell whose edges were copied in as a leaf's, from `cellsEnd + CHILDREN` to `end`. */
function finishSquare(corner: Region, end: number, bits: number): Square {
  const cell = cellsEnd;
  let start = cell + CHILDREN;
  if (end === start) return ~corner;
  if (end - start > MAX_LEAF_EDGES * EDGE_SIZE && bits > SMALLEST_BITS) {
    makeRoom(end + CHILD_COUNT);
    cells.copyWithin(start + CHILD_COUNT, start, end).fill(0, start, start + CHILD_COUNT);
    start += CHILD_COUNT;
    end += CHILD_COUNT;
  }
  cells[cell + CORNER] = corner;
  cells[cell + EDGES_START] = start;
  cells[cell + EDGES_END] = end;
  cellsEnd = end;
  return cell;
}

function squareAround(x: number, y: number, bits: number): Box {
  const west = (x >> bits) << bits;
  const south = (y >> bits) << bits;
  return { west, south, east: west + (1 << bits), north: south + (1 << bits) };
}

function linesInRow({ south, north }: Box): Line[] {
  let lines = linesByRow.get(south);
  if (!lines) {
    lines = allLines().filter((line) => line.north >= south && line.south <= north);
    linesByRow.set(south, lines);
  }
  return lines;
}

function buildTile(x: number, y: number): Square {
  const box = squareAround(x, y, TILE_BITS);
  const { west, south, east } = box;
  let end = cellsEnd + CHILDREN;
  // The corner's region comes from a ray that starts west of everything, in no region.
  let corner = 0;
  for (const line of linesInRow(box)) {
    if (line.west > east) continue;
    if (line.east >= west) {
      const { edges } = shapeOf(line);
      corner ^= flipsOnWalk(edges, 0, edges.length, line.west - 1, south, west, south);
      makeRoom(end + edges.length);
      end = copyEdgesIn(box, edges, 0, edges.length, cells, end);
    } else if (line.south <= south) {
      // The ray passes this whole line, so its two ends tell whether the crossings are odd.
      const { firstY, lastY } = shapeOf(line);
      if (firstY > south !== lastY > south) corner ^= line.flip;
    }
  }
  return finishSquare(corner, end, TILE_BITS);
}

function buildChild(parent: Square, x: number, y: number, bits: number): Square {
  const { west, south } = squareAround(x, y, bits + SPLIT_BITS);
  const box = squareAround(x, y, bits);
  const start = cells[parent + EDGES_START];
  const end = cells[parent + EDGES_END];
  const flips = flipsOnWalk(cells, start, end, west, south, box.west, box.south);

  makeRoom(cellsEnd + CHILDREN + end - start);
  const childEnd = copyEdgesIn(box, cells, start, end, cells, cellsEnd + CHILDREN);
  return finishSquare(cells[parent + CORNER] ^ flips, childEnd, bits);
}

function tileAt(x: number, y: number): Square {
  const slot = ((y >> TILE_BITS) - FIRST_ROW) * COLUMNS + (x >> TILE_BITS) - FIRST_COLUMN;
  return (tiles[slot] ||= buildTile(x, y));
}

function childAt(parent: Square, x: number, y: number, bits: number): Square {
  const slot =
    parent + CHILDREN + (((y >> bits) & SPLIT_MASK) << SPLIT_BITS) + ((x >> bits) & SPLIT_MASK);
  let child = cells[slot];
  if (child === 0) {
    // Building may replace `cells`, so `||=` would write to the old list.
    child = buildChild(parent, x, y, bits);
    cells[slot] = child;
  }
  return child;
}

/** The region at a point on the globe, given in units that need not be whole. */
export function regionAt(x: number, y: number): Region {
  const wholeX = Math.floor(x);
  const wholeY = Math.floor(y);
  let square = tileAt(wholeX, wholeY);
  let bits = TILE_BITS;
  while (square > 0) {
    const start = cells[square + EDGES_START];
    const isLeaf = start === square + CHILDREN;
    if (isLeaf) {
      const west = (wholeX >> bits) << bits;
      const south = (wholeY >> bits) << bits;
      const end = cells[square + EDGES_END];
      return cells[square + CORNER] ^ flipsOnWalk(cells, start, end, west, south, x, y);
    }
    bits -= SPLIT_BITS;
    square = childAt(square, wholeX, wholeY, bits);
  }
  return ~square;
}

export type EdgeTest = (x1: number, y1: number, x2: number, y2: number) => boolean;

function someEdgeOf(square: Square, bits: number, box: Box, test: EdgeTest): boolean {
  const start = cells[square + EDGES_START];
  const isLeaf = start === square + CHILDREN;
  if (!isLeaf) return someEdgeAmong(square, bits - SPLIT_BITS, box, test);
  for (let i = start, end = cells[square + EDGES_END]; i < end; i += EDGE_SIZE) {
    if (test(cells[i], cells[i + 1], cells[i + 2], cells[i + 3])) return true;
  }
  return false;
}

/** Visits the children of `parent`, or the tiles at the top level, each with its part of the box. */
function someEdgeAmong(parent: Square, bits: number, box: Box, test: EdgeTest): boolean {
  const last = (1 << bits) - 1;
  for (let south = box.south; south <= box.north; south = (south | last) + 1) {
    for (let west = box.west; west <= box.east; west = (west | last) + 1) {
      const square = bits === TILE_BITS ? tileAt(west, south) : childAt(parent, west, south, bits);
      if (square < 0) continue;
      const east = Math.min(west | last, box.east);
      const north = Math.min(south | last, box.north);
      if (someEdgeOf(square, bits, { west, south, east, north }, test)) return true;
    }
  }
  return false;
}

/** Tries `test` on every edge that touches a box on the globe, and on some that only come close. */
export const someEdgeNear = (box: Box, test: EdgeTest): boolean =>
  someEdgeAmong(0, TILE_BITS, box, test);
