/** A jurisdiction's number, with 0 for none. */
export type Region = number;

/**
 * A straight piece of a line, in whole units. It points north, or west when level, so a point that
 * lies exactly on it always falls to the east, or to the north when level.
 */
export interface Edge {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  /** The regions on its two sides, XORed: `region ^ flip` is the region across the edge. */
  flip: number;
}

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function edgesOfPath(path: number[], flip: number): Edge[] {
  const edges: Edge[] = [];
  for (let i = 2; i < path.length; i += 2) {
    const x1 = path[i - 2];
    const y1 = path[i - 1];
    const x2 = path[i];
    const y2 = path[i + 1];
    const isForward = y1 < y2 || (y1 === y2 && x1 > x2);
    edges.push(isForward ? { x1, y1, x2, y2, flip } : { x1: x2, y1: y2, x2: x1, y2: y1, flip });
  }
  return edges;
}

/** Adds to `found` every edge that may touch the box. */
export function collectEdges(edges: Edge[], box: Box, found: Edge[]): Edge[] {
  const { west, south, east, north } = box;
  for (let i = 0, count = edges.length; i < count; i++) {
    const edge = edges[i];
    if (edge.y2 < south || edge.y1 > north) continue;
    const { x1, x2 } = edge;
    if ((x1 >= west || x2 >= west) && (x1 <= east || x2 <= east)) found.push(edge);
  }
  return found;
}

/** The flips of the edges crossed on a walk from (fromX, fromY) north to y, then east to x. */
export function flipsOnWalk(
  edges: Edge[],
  fromX: number,
  fromY: number,
  x: number,
  y: number,
): number {
  let flips = 0;
  for (let i = 0, count = edges.length; i < count; i++) {
    const edge = edges[i];
    const { x1, y1, x2, y2 } = edge;
    const spansNorthLeg = x1 > fromX !== x2 > fromX;
    const spansEastLeg = y1 <= y && y < y2;
    if (!spansNorthLeg && !spansEastLeg) continue;

    // A leg crosses an edge that spans it when the leg's two ends lie on different sides.
    const dx = x2 - x1;
    const dy = y2 - y1;
    const turnIsLeft = dx * (y - y1) > dy * (fromX - x1);
    if (spansNorthLeg && turnIsLeft !== dx * (fromY - y1) > dy * (fromX - x1)) flips ^= edge.flip;
    if (spansEastLeg && turnIsLeft !== dx * (y - y1) > dy * (x - x1)) flips ^= edge.flip;
  }
  return flips;
}
