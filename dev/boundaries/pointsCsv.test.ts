import { parsePoints } from './pointsCsv';

test('finds the columns by name, in a file as a spreadsheet saves it', () => {
  const text = '\uFEFFLon,place, LAT \r\n-94.6,"Kansas City, MO", 39.1\r\n\r\n1e1,Nowhere,-.5\r\n';
  expect(parsePoints(text)).toEqual([
    { lat: 39.1, lon: -94.6 },
    { lat: -0.5, lon: 10 },
  ]);
});

test.each([
  ['', 'line 1: the header has no "lat" column'],
  ['lat,lng\n1,2', 'line 1: the header has no "lon" column'],
  ['lat,lon\n1,2\n\nnorth,2', 'line 4: lat "north" is not a number'],
  ['lat,lon\n1', 'line 2: lon "" is not a number'],
  ['lat,lon\n,', 'line 2: lat "" is not a number'],
  ['lat,lon,note\n1,2,"two\nlines"\n0x1,2,', 'line 4: lat "0x1" is not a number'],
  ['lat,lon\n1,2\n3,"4\n5,6', 'line 3: Quoted field unterminated'],
])('refuses %j', (text, message) => {
  expect(() => parsePoints(text)).toThrow(message);
});
