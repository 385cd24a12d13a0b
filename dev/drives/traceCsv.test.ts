import { parseTrace } from './traceCsv';

test('reads rows as spreadsheets save them, and names the one that it cannot', () => {
  const skip = jest.fn();
  const text =
    '\ufeffTime,lat,lon,accuracy_m,speed_mps\r\n2026-12-17T12:00:00Z, 35.1 ,-97,,\n\n2026-12-17T12:00:05Z,35.2,(97),5,0\r\n';
  expect(parseTrace(text, skip)).toEqual([
    { at: Date.UTC(2026, 11, 17, 12), lat: 35.1, lon: -97, accuracyM: 10, speedMps: null },
  ]);
  expect(skip.mock.calls).toEqual([['row 2 is left out: lon "(97)" is not a number']]);
});
