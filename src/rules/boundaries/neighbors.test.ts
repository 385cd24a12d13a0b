import { JURISDICTIONS } from '../jurisdictions';
import { neighborsOf } from '.';

test.each([
  ['TX', 'AR LA MX NM OK'],
  ['TN', 'AL AR GA KY MO MS NC VA'],
  ['ME', 'NB NH QC'],
  ['DC', 'MD VA'],
  ['AK', 'BC YT'],
])('%s borders %s', (code, neighbors) => {
  expect(neighborsOf(code)).toEqual(neighbors.split(' '));
});

test('a line on water counts', () => {
  expect(neighborsOf('PE')).toContain('NB');
});

test('touching only at Four Corners does not', () => {
  expect(neighborsOf('AZ')).not.toContain('CO');
  expect(neighborsOf('UT')).not.toContain('NM');
});

test('every jurisdiction has neighbors, and is theirs', () => {
  for (const code of JURISDICTIONS) {
    expect(neighborsOf(code)).not.toHaveLength(0);
    expect(neighborsOf(code)).not.toContain(code);
    for (const neighbor of neighborsOf(code)) expect(neighborsOf(neighbor)).toContain(code);
  }
});

test('Unknown has none', () => {
  expect(neighborsOf('ZZ')).toEqual([]);
});
