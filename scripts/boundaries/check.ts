import { UNITS_PER_DEGREE } from '@/rules/boundaries/polyline';
import { JURISDICTIONS } from '@/rules/jurisdictions';

import type { Border, Vertex } from './topology';

type Segment = [west: Vertex, east: Vertex];

const place = ([x, y]: Vertex): string => `${y / UNITS_PER_DEGREE}, ${x / UNITS_PER_DEGREE}`;

const sideOf = ([[ax, ay], [bx, by]]: Segment, [x, y]: Vertex): number =>
  Math.sign((bx - ax) * (y - ay) - (by - ay) * (x - ax));

const separates = (segment: Segment, [a, b]: Segment): boolean =>
  sideOf(segment, a) * sideOf(segment, b) < 0;

function findCrossings(borders: Border[]): string[] {
  const segments = borders
    .flatMap(({ vertices }) => vertices.slice(1).map((end, i) => [vertices[i], end]))
    .map(([a, b]): Segment => (a[0] <= b[0] ? [a, b] : [b, a]))
    .sort(([a], [b]) => a[0] - b[0]);

  const faults: string[] = [];
  segments.forEach((segment, i) => {
    const [start, [east]] = segment;
    for (let j = i + 1; j < segments.length && segments[j][0][0] <= east; j++) {
      if (separates(segment, segments[j]) && separates(segments[j], segment)) {
        faults.push(`Two lines cross near ${place(start)}.`);
      }
    }
  });
  return faults;
}

function findOpenOutlines(borders: Border[]): string[] {
  return JURISDICTIONS.flatMap((code) => {
    const paths = [
      ...borders.filter(({ left }) => left === code).map(({ vertices }) => vertices),
      ...borders.filter(({ right }) => right === code).map(({ vertices }) => vertices.toReversed()),
    ];
    if (paths.length === 0) return `${code} has no outline.`;
    const ends = (index: number): string => String(paths.map((path) => path.at(index)).sort());
    return ends(0) === ends(-1) ? [] : `The outline of ${code} does not close.`;
  });
}

/** The lookup relies on closed outlines that never cross, so refuse to write any other. */
export function checkBorders(borders: Border[]): void {
  const faults = [...findOpenOutlines(borders), ...findCrossings(borders)];
  if (faults.length > 0) throw new Error(faults.join('\n'));
}
