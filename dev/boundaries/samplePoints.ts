import { LINE_ROWS } from '@/rules/boundaries/lines';
import { UNITS_PER_DEGREE } from '@/rules/boundaries/polyline';
import { UNKNOWN } from '@/rules/jurisdictions';

import type { Point } from './pointsCsv';
import { verticesOf } from './shapes';

const METERS_PER_DEGREE = 111_195;

/** Repeatable numbers from 0 up to 1, from a linear congruential generator. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Points spread evenly over the box around the 48 states and the provinces' roads, sea included. */
export function randomPoints(count: number, random: () => number): Point[] {
  return Array.from({ length: count }, () => ({
    lat: 25 + 30 * random(),
    lon: -125 + 60 * random(),
  }));
}

/**
 * Points within `meters` of a line between two jurisdictions. Every edge is as likely as any other,
 * so most fall along winding rivers, where a lookup is hardest.
 */
export function nearLinePoints(count: number, meters: number, random: () => number): Point[] {
  const edges = LINE_ROWS.filter((row) => !row.includes(UNKNOWN))
    .map((row) => verticesOf(row[6]))
    .flatMap((vertices) => vertices.slice(1).map((end, i) => [vertices[i], end]));

  return Array.from({ length: count }, () => {
    const [[x1, y1], [x2, y2]] = edges[Math.floor(random() * edges.length)];
    const along = random();
    const lat = (y1 + along * (y2 - y1)) / UNITS_PER_DEGREE;
    const lon = (x1 + along * (x2 - x1)) / UNITS_PER_DEGREE;
    const offset = (random() * meters) / METERS_PER_DEGREE;
    const bearing = random() * 2 * Math.PI;
    return {
      lat: lat + offset * Math.cos(bearing),
      lon: lon + (offset * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180),
    };
  });
}
