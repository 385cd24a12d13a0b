import { nearLinePoints, randomPoints, seededRandom } from '../../../dev/boundaries/samplePoints';
import { isNearLine } from '.';
import { LINE_ROWS } from './lines';
import { decodePath } from './polyline';

const METERS_PER_UNIT = 1.11195;
const paths = LINE_ROWS.map((row) => decodePath(row[6]));
const { cos, max, min, PI, sqrt } = Math;

function metersToNearestLine({ lat, lon }) {
  const xScale = cos((lat * PI) / 180);
  let least = Infinity;
  for (const path of paths) {
    for (let i = 2; i < path.length; i += 2) {
      const x = (path[i] - lon * 1e5) * xScale;
      const y = path[i + 1] - lat * 1e5;
      const dx = (path[i - 2] - path[i]) * xScale;
      const dy = path[i - 1] - path[i + 1];
      const t = max(0, min(1, -(x * dx + y * dy) / (dx * dx + dy * dy)));
      least = min(least, (x + t * dx) * (x + t * dx) + (y + t * dy) * (y + t * dy));
    }
  }
  return sqrt(least) * METERS_PER_UNIT;
}

test.each([
  ['within 6 km of a line', nearLinePoints(1000, 6000, seededRandom(3))],
  ['anywhere', randomPoints(300, seededRandom(4))],
])('agrees with a scan of every edge %s', (_where, points) => {
  const expected = points.map((point) => ({ ...point, near: metersToNearestLine(point) <= 2000 }));
  expect(new Set(expected.map(({ near }) => near))).toEqual(new Set([true, false]));
  expect(expected.filter(({ lat, lon, near }) => isNearLine(lat, lon) !== near)).toEqual([]);
});

test.each([
  ['Texarkana', 33.43, -94.046, true],
  ['1.7 km south of Wyoming', 40.983, -104.9, true],
  ['2.5 km south of Wyoming', 40.975, -104.9, false],
  ['Wichita', 37.69, -97.34, false],
  ['the open Atlantic', 35, -60, false],
  ['the antimeridian, with Alaska on both sides', 51.97, 179.999, false],
  ['the South Pole', -90, 0, false],
  ['no number', NaN, -94.046, false],
  ['a longitude out of range', 33.43, 265.954, false],
])('%s', (_place, lat, lon, near) => {
  expect(isNearLine(lat, lon)).toBe(near);
});

test('sees a line across the antimeridian', () => {
  const lats = Array.from({ length: 1000 }, (_, i) => 51.7 + i / 2000);
  const nearAt = (lon) => lats.filter((lat) => isNearLine(lat, lon));
  expect(nearAt(180).length).toBeGreaterThan(0);
  expect(nearAt(180)).toEqual(nearAt(-180));
});
