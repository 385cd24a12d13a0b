import {
  CANADIAN_PROVINCES,
  JURISDICTIONS,
  NON_IFTA,
  searchJurisdictions,
  US_STATES,
} from './jurisdictions';

test('IFTA has 48 states and 10 provinces', () => {
  expect([US_STATES.length, CANADIAN_PROVINCES.length, NON_IFTA.join()]).toEqual([
    48,
    10,
    'AK,DC,MX,NT,NU,YT',
  ]);
});

test.each([
  [' québec', 'QC'],
  ['la', 'LA'],
  ['kansas', 'KS'],
  ['N.M.', 'NM'],
  ['new  york', 'NY'],
])('searching for %j finds %s first', (typed, code) => {
  expect(searchJurisdictions(JURISDICTIONS, typed)[0]).toBe(code);
});
