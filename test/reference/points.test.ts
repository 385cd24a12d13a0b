import { parse } from 'papaparse';

import { locate } from '@/rules/boundaries';

import { readReference, testWithReferenceData } from '../support/referenceData';

function locateRows(file) {
  const text = readReference(`points/${file}`);
  const { data } = parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true });
  return data.map((row) => ({ ...row, found: locate(row.lat, row.lon) }));
}

const isRight = ({ found, jurisdiction }) => found === (jurisdiction ?? 'ZZ');

describe('reference points', () => {
  testWithReferenceData.each([
    [50, 93.5],
    [100, 96.8],
    [250, 98],
    [1000, 99.5],
    [5000, 100],
  ])('at %d m from a line, at least %d in 100 are labelled alike', (meters, percent) => {
    const rows = locateRows('near-lines.csv').filter((row) => row.metres_from_line === meters);
    expect((100 * rows.filter(isRight).length) / rows.length).toBeGreaterThanOrEqual(percent);
  });

  testWithReferenceData('every named place is right', () => {
    const rows = locateRows('places.csv');
    expect(rows).not.toHaveLength(0);
    expect(rows.filter((row) => !isRight(row))).toEqual([]);
  });
});
