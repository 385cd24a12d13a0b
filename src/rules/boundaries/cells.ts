// The index: the map is cut into square tiles, and a square with many edges into smaller squares.
// Each knows the region at its south-west corner, so a lookup only walks from there to the point.
// A square is built when a point first falls in it, so a trip pays only for the land it covers.
import { collectEdges, flipsOnWalk } from './edges';
import type { Box, Edge, Region } from './edges';
import { allLines, shapeOf } from './lines';
import type { Line } from './lines';
import { UNITS_PER_DEGREE } from './polyline';

/** A tile's side is 2^16 units, about 73 km from south to north. */
const TILE_BITS = 16;
/** A crowded square splits into 2^2 by 2^2. */
const SPLIT_BITS = 2;
const SPLIT_MASK = (1 << SPLIT_BITS) - 1;
const SMALLEST_BITS = 6;
const MAX_LEAF_EDGES = 8;

const FIRST_COLUMN = (-180 * UNITS_PER_DEGREE) >> TILE_BITS;
const FIRST_ROW = (-90 * UNITS_PER_DEGREE) >> TILE_BITS;

interface Cell {
  west: number;
  south: number;
  corner: Region;
  edges: Edge[];
  /** Absent in a leaf. */
  children: (Square | undefined)[] | undefined;
}

/** A square that no line enters is just its region. */
type Square = Region | Cell;

interface TileRow {
  lines: Line[];
  tiles: (Square | undefined)[];
}

const tileRows = new Array<TileRow | undefined>(-2 * FIRST_ROW);

function squareAround(x: number, y: number, bits: number): Box {
  const west = (x >> bits) << bits;
  const south = (y >> bits) << bits;
  return { west, south, east: west + (1 << bits), north: south + (1 << bits) };
}

function makeSquare({ west, south }: Box, bits: number, corner: Region, edges: Edge[]): Square {
  if (edges.length === 0) return corner;
  const isLeaf = edges.length <= MAX_LEAF_EDGES || bits <= SMALLEST_BITS;
  const children = isLeaf ? undefined : new Array<undefined>(1 << (2 * SPLIT_BITS)).fill(undefined);
  return { west, south, corner, edges, children };
}

function buildRow(y: number): TileRow {
  const { south, north } = squareAround(0, y, TILE_BITS);
  return {
    lines: allLines().filter((line) => line.north >= south && line.south <= north),
    tiles: new Array<undefined>(-2 * FIRST_COLUMN).fill(undefined),
  };
}

function buildTile(lines: Line[], x: number, y: number): Square {
  const box = squareAround(x, y, TILE_BITS);
  const { west, south, east } = box;
  const edges: Edge[] = [];
  // The corner's region comes from a ray that starts west of everything, in no region.
  let corner = 0;
  for (let i = 0; i < lines.length; i++) {
    const line = lines[i];
    if (line.west > east) continue;
    if (line.east >= west) {
      const shape = shapeOf(line);
      corner ^= flipsOnWalk(shape.edges, line.west - 1, south, west, south);
      collectEdges(shape.edges, box, edges);
    } else if (line.south <= south) {
      // The ray passes this whole line, so its two ends tell whether the crossings are odd.
      const { firstY, lastY } = shapeOf(line);
      if (firstY > south !== lastY > south) corner ^= line.flip;
    }
  }
  return makeSquare(box, TILE_BITS, corner, edges);
}

function buildChild(parent: Cell, x: number, y: number, bits: number): Square {
  const box = squareAround(x, y, bits);
  const flips = flipsOnWalk(parent.edges, parent.west, parent.south, box.west, box.south);
  return makeSquare(box, bits, parent.corner ^ flips, collectEdges(parent.edges, box, []));
}

function tileAt(x: number, y: number): Square {
  const row = (tileRows[(y >> TILE_BITS) - FIRST_ROW] ??= buildRow(y));
  return (row.tiles[(x >> TILE_BITS) - FIRST_COLUMN] ??= buildTile(row.lines, x, y));
}

/** The region at a point on the globe, given in units that need not be whole. */
export function regionAt(x: number, y: number): Region {
  const wholeX = Math.floor(x);
  const wholeY = Math.floor(y);
  let square = tileAt(wholeX, wholeY);
  for (let bits = TILE_BITS - SPLIT_BITS; typeof square !== 'number'; bits -= SPLIT_BITS) {
    const { children } = square;
    if (!children)
      return square.corner ^ flipsOnWalk(square.edges, square.west, square.south, x, y);
    const slot = (((wholeY >> bits) & SPLIT_MASK) << SPLIT_BITS) | ((wholeX >> bits) & SPLIT_MASK);
    square = children[slot] ??= buildChild(square, wholeX, wholeY, bits);
  }
  return square;
}

/** Every edge that may touch a box on the globe, in whole units. An edge can come twice. */
export function edgesIn(box: Box): Edge[] {
  const found: Edge[] = [];
  for (let row = box.south >> TILE_BITS; row <= box.north >> TILE_BITS; row++) {
    for (let column = box.west >> TILE_BITS; column <= box.east >> TILE_BITS; column++) {
      const tile = tileAt(column << TILE_BITS, row << TILE_BITS);
      if (typeof tile !== 'number') collectEdges(tile.edges, box, found);
    }
  }
  return found;
}
