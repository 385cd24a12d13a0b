// Edges lie end to end in flat lists of whole numbers, as x1, y1, x2, y2, flip. With an object for
// each edge, a lookup near a line spends most of its time on cache misses.
//
// An edge points north, or west when level, so a point exactly on it always falls to the east, or
// to the north when level. Its flip is the XOR of the regions on its two sides, so `region ^ flip`
// is the region across it.

export const EDGE_SIZE = 5;

/** A jurisdiction's number, with 0 for none. */
export type Region = number;

export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function edgesOfPath(path: number[], flip: number): Int32Array {
  const edges = new Int32Array((path.length / 2 - 1) * EDGE_SIZE);
  for (let i = 0, at = 0; at < edges.length; i += 2, at += EDGE_SIZE) {
    const rise = path[i + 3] - path[i + 1];
    const isForward = rise > 0 || (rise === 0 && path[i + 2] < path[i]);
    const first = isForward ? i : i + 2;
    const second = isForward ? i + 2 : i;
    edges[at] = path[first];
    edges[at + 1] = path[first + 1];
    edges[at + 2] = path[second];
    edges[at + 3] = path[second + 1];
    edges[at + 4] = flip;
  }
  return edges;
}

/** Copies the edges that may touch the box into `target` from `at` on, and returns their end. */
export function copyEdgesIn(
  box: Box,
  edges: Int32Array,
  start: number,
  end: number,
  target: Int32Array,
  at: number,
): number {
  const { west, south, east, north } = box;
  for (let i = start; i < end; i += EDGE_SIZE) {
    const y1 = edges[i + 1];
    if (y1 > north) continue;
    const y2 = edges[i + 3];
    if (y2 < south) continue;
    const x1 = edges[i];
    const x2 = edges[i + 2];
    if ((x1 < west && x2 < west) || (x1 > east && x2 > east)) continue;
    target[at] = x1;
    target[at + 1] = y1;
    target[at + 2] = x2;
    target[at + 3] = y2;
    target[at + 4] = edges[i + 4];
    at += EDGE_SIZE;
  }
  return at;
}

/** The flips of the edges crossed on a walk from (fromX, fromY) north to y, then east to x. */
export function flipsOnWalk(
  edges: Int32Array,
  start: number,
  end: number,
  fromX: number,
  fromY: number,
  x: number,
  y: number,
): number {
  let flips = 0;
  for (let i = start; i < end; i += EDGE_SIZE) {
    const x1 = edges[i];
    const y1 = edges[i + 1];
    const x2 = edges[i + 2];
    const y2 = edges[i + 3];
    const spansNorthLeg = x1 > fromX !== x2 > fromX;
    const spansEastLeg = y1 <= y && y < y2;
    if (!spansNorthLeg && !spansEastLeg) continue;

    // A leg crosses an edge that spans it when the leg's two ends lie on different sides.
    const dx = x2 - x1;
    const dy = y2 - y1;
    const turnIsLeft = dx * (y - y1) > dy * (fromX - x1);
    if (spansNorthLeg && turnIsLeft !== dx * (fromY - y1) > dy * (fromX - x1))
      flips ^= edges[i + 4];
    if (spansEastLeg && turnIsLeft !== dx * (y - y1) > dy * (x - x1)) flips ^= edges[i + 4];
  }
  return flips;
}
