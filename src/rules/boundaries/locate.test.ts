import * as fc from 'fast-check';

import { nearLinePoints, seededRandom } from '../../../dev/boundaries/samplePoints';
import { isOuterRing, ringsOf } from '../../../dev/boundaries/shapes';
import { locate } from '.';

// Model-labelled from where the places are, not from the boundary file.
const PLACES = [
  ['Wendover', 40.737, -114.03, 'UT'],
  ['West Wendover', 40.739, -114.07, 'NV'],
  ['Bristol, north of State Street', 36.598, -82.185, 'VA'],
  ['Bristol, south of State Street', 36.592, -82.185, 'TN'],
  ['the George Washington Bridge, west tower', 40.8528, -73.959, 'NJ'],
  ['the George Washington Bridge, east tower', 40.8503, -73.947, 'NY'],
  ['the Delaware Memorial Bridge', 39.689, -75.52, 'DE'],
  ['Liberty Island, inside New Jersey', 40.6895, -74.045, 'NY'],
  ['the Peace Bridge, east end', 42.906, -78.901, 'NY'],
  ['the Peace Bridge, west end', 42.907, -78.912, 'ON'],
  ['Blaine', 48.995, -122.735, 'WA'],
  ['Surrey', 49.01, -122.735, 'BC'],
  ['Otay Mesa', 32.556, -116.938, 'CA'],
  ['Tijuana', 32.54, -116.938, 'MX'],
  ['Laredo', 27.506, -99.507, 'TX'],
  ['Matamoros', 25.87, -97.5, 'MX'],
  ['Savage Cove, on the Viking Trail', 51.334, -56.695, 'NL'],
  ['Naufrage Harbour', 46.468, -62.417, 'PE'],
  ['Hyder', 55.917, -130.03, 'AK'],
  ['Iqaluit', 63.75, -68.52, 'NU'],
  ['Adak, east of the antimeridian', 51.87, -176.65, 'AK'],
  ['Attu, west of the antimeridian', 52.9, 172.9, 'AK'],
  ['the antimeridian as 180', 52, 180, 'AK'],
  ['the antimeridian as -180', 52, -180, 'AK'],
  ['London, at the latitude of the Aleutians', 51.5, -0.1, 'ZZ'],
  ['Saint-Pierre', 46.78, -56.17, 'ZZ'],
  ['Honolulu', 21.3, -157.86, 'ZZ'],
  ['Guatemala City', 14.63, -90.5, 'ZZ'],
];

test.each(PLACES)('locates %s', (_place, lat, lon, code) => {
  expect(locate(lat, lon)).toBe(code);
});

test.each([
  [NaN, -100],
  [40, NaN],
  [Infinity, -100],
  [40, -Infinity],
  [90.1, -100],
  [-100, 40],
  [40, 260],
  [40, -460],
  [-90, -180],
  [90, 180],
])('%p, %p is in no jurisdiction', (lat, lon) => {
  expect(locate(lat, lon)).toBe('ZZ');
});

test('no gap is enclosed between jurisdictions', () => {
  expect(ringsOf('ZZ').filter(isOuterRing)).toEqual([]);
});

test.each([
  ['Mexico, from Tijuana to the Rio Grande', [32, 33], [-116.8, -106]],
  ['Mexico, along the Rio Grande', [25.5, 32], [-108, -97.3]],
  ['Canada, from Blaine to Lake Superior', [47.5, 49.5], [-122.7, -84]],
  ['Canada, from Detroit to Maine', [44.6, 47.5], [-84, -67.5]],
])('every point is in a jurisdiction at the border with %s', (_border, lats, lons) => {
  const isWithin = (value, [min, max]) => value >= min && value <= max;
  const points = nearLinePoints(100_000, 30, seededRandom(2)).filter(
    ({ lat, lon }) => isWithin(lat, lats) && isWithin(lon, lons),
  );
  expect(points.length).toBeGreaterThan(100);
  expect(points.filter(({ lat, lon }) => locate(lat, lon) === 'ZZ')).toEqual([]);
});

test('any two numbers give a code', () => {
  const degrees = fc.oneof(fc.double(), fc.double({ min: -181, max: 181 }));
  fc.assert(
    fc.property(degrees, degrees, (lat, lon) => {
      expect(locate(lat, lon)).toMatch(/^[A-Z]{2}$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
