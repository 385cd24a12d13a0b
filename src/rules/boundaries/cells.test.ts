import * as fc from 'fast-check';

import { ringContains, ringsOf } from '../../../dev/boundaries/shapes';
import { JURISDICTIONS } from '../jurisdictions';
import { regionAt } from './cells';
import { REGION_CODES } from './lines';

const outlines = JURISDICTIONS.map((code) => {
  const rings = ringsOf(code);
  const ys = Int32Array.from(rings.flat(), ([, y]) => y).sort();
  return { code, rings, south: ys[0], north: ys.at(-1) };
});
const vertices = outlines.flatMap(({ rings }) => rings.flat());

/** Every jurisdiction that holds the point, so that an overlap fails the test too. */
function rayCast(x, y) {
  const holders = outlines
    .filter(({ south, north }) => y >= south && y <= north)
    .filter(({ rings }) => rings.filter((ring) => ringContains(ring, x, y)).length % 2 === 1);
  return holders.map(({ code }) => code).join() || 'ZZ';
}

// fc.double favours tiny values, so spread whole thousandths instead.
const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
const vertex = fc.nat(vertices.length - 1).map((index) => vertices[index]);
const offVertex = (dx, dy) => fc.tuple(vertex, dx, dy).map(([[x, y], a, b]) => [x + a, y + b]);
const nearby = between(-300, 300);
const none = fc.constant(0);

const onCellSide = fc
  .tuple(
    vertex,
    fc.integer({ min: 4, max: 17 }),
    fc.constantFrom('x', 'y', 'xy'),
    fc.constantFrom(0, -0.001),
  )
  .map(([[x, y], bits, axes, nudge]) => {
    const snap = (value) => ((value >> bits) << bits) + nudge;
    return [axes.includes('x') ? snap(x) : x, axes.includes('y') ? snap(y) : y];
  });

test.each([
  ['anywhere on the globe', fc.tuple(between(-180e5, 180e5), between(-90e5, 90e5))],
  ['across North America', fc.tuple(between(-141e5, -52e5), between(24e5, 70e5))],
  ['near a line', offVertex(nearby, nearby)],
  ['within two metres of a vertex', offVertex(between(-2, 2), between(-2, 2))],
  ['on a vertex', vertex],
  ["at a vertex's latitude", offVertex(nearby, none)],
  ["at a vertex's longitude", offVertex(none, nearby)],
  ['on the sides and corners of cells', onCellSide],
])('the index agrees with a plain ray cast %s', (_where, points) => {
  const onGlobe = points.filter(([x, y]) => Math.abs(x) <= 180e5 && Math.abs(y) <= 90e5);
  fc.assert(
    fc.property(onGlobe, ([x, y]) => {
      expect(REGION_CODES[regionAt(x, y)]).toBe(rayCast(x, y));
    }),
    { seed: 1, numRuns: 1000, unbiased: true },
  );
});

test('the index agrees with a plain ray cast beside every vertex that lies on a cell side', () => {
  const points = vertices
    .filter(([x, y]) => x % 1024 === 0 || y % 1024 === 0)
    .flatMap(([x, y]) => [-40.5, 0, 40.5].map((offset) => [x + offset, y + offset / 3]));
  expect(points.length).toBeGreaterThan(500);
  expect(points.filter(([x, y]) => REGION_CODES[regionAt(x, y)] !== rayCast(x, y))).toEqual([]);
});
