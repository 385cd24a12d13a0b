// The boundary file as ordinary polygons, for the tests and benchmarks that compare with them.
import type { FeatureCollection, MultiPolygon } from 'geojson';

import { LINE_ROWS } from '@/rules/boundaries/lines';
import { decodePath, UNITS_PER_DEGREE } from '@/rules/boundaries/polyline';
import { JURISDICTIONS } from '@/rules/jurisdictions';
import type { Jurisdiction } from '@/rules/jurisdictions';

export type Vertex = [x: number, y: number];
export type Shapes = FeatureCollection<MultiPolygon, { code: Jurisdiction }>;

export function verticesOf(text: string): Vertex[] {
  const path = decodePath(text);
  const vertices: Vertex[] = [];
  for (let i = 0; i < path.length; i += 2) vertices.push([path[i], path[i + 1]]);
  return vertices;
}

const isSame = (a: Vertex, b: Vertex): boolean => a[0] === b[0] && a[1] === b[1];

/** The closed rings that have `code` on their left, in whole units. */
export function ringsOf(code: Jurisdiction): Vertex[][] {
  const paths = [
    ...LINE_ROWS.filter((row) => row[0] === code).map((row) => verticesOf(row[6])),
    ...LINE_ROWS.filter((row) => row[1] === code).map((row) => verticesOf(row[6]).reverse()),
  ];
  const rings: Vertex[][] = [];
  for (let ring = paths.pop(); ring; ring = paths.pop()) {
    while (!isSame(ring[0], ring[ring.length - 1])) {
      const end = ring[ring.length - 1];
      const next = paths.findIndex((path) => isSame(path[0], end));
      if (next < 0) throw new Error(`The outline of ${code} is open at ${end}.`);
      ring = ring.concat(paths.splice(next, 1)[0].slice(1));
    }
    rings.push(ring);
  }
  return rings;
}

/** True for a ring around land, which runs anticlockwise, and false for a hole. */
export function isOuterRing(ring: Vertex[]): boolean {
  let area = 0;
  for (let i = 1; i < ring.length; i++) {
    area += (ring[i - 1][0] - ring[i][0]) * (ring[i - 1][1] + ring[i][1]);
  }
  return area > 0;
}

/** The textbook ray cast, eastward. */
export function ringContains(ring: Vertex[], x: number, y: number): boolean {
  let inside = false;
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1];
    const b = ring[i];
    if (a[1] > y !== b[1] > y && x < a[0] + ((b[0] - a[0]) * (y - a[1])) / (b[1] - a[1])) {
      inside = !inside;
    }
  }
  return inside;
}

function polygonsOf(code: Jurisdiction): MultiPolygon {
  const rings = ringsOf(code);
  const holes = rings.filter((ring) => !isOuterRing(ring));
  const coordinates = rings
    .filter(isOuterRing)
    .map((outer) =>
      [outer, ...holes.filter((hole) => ringContains(outer, ...hole[0]))].map((ring) =>
        ring.map((vertex) => [vertex[0] / UNITS_PER_DEGREE, vertex[1] / UNITS_PER_DEGREE]),
      ),
    );
  return { type: 'MultiPolygon', coordinates };
}

export const toGeoJson = (): Shapes => ({
  type: 'FeatureCollection',
  features: JURISDICTIONS.map((code) => ({
    type: 'Feature',
    properties: { code },
    geometry: polygonsOf(code),
  })),
});
