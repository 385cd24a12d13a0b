import * as fc from 'fast-check';

import { decodePath, encodePath } from './polyline';

test("reads and writes the format's usual example", () => {
  const path = [-12020000, 3850000, -12095000, 4070000, -12645300, 4325200];
  const text = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';
  expect(decodePath(text)).toEqual(path);
  expect(encodePath(path)).toBe(text);
});

test('any path on the globe comes back unchanged', () => {
  const vertex = fc.tuple(
    fc.integer({ min: -180e5, max: 180e5 }),
    fc.integer({ min: -90e5, max: 90e5 }),
  );
  fc.assert(
    fc.property(fc.array(vertex), (vertices) => {
      expect(decodePath(encodePath(vertices.flat()))).toEqual(vertices.flat());
    }),
    { seed: 1 },
  );
});
