import { DateTime } from 'luxon';
import { parse } from 'papaparse';

import type { Fix } from '@/rules/mileage/fixes';

const ACCURACY_WHEN_EMPTY_M = 10;

const numberIn = (field = ''): number | null => (field.trim() === '' ? null : Number(field));

/** Reads `time,lat,lon,accuracy_m,speed_mps`. A bad row stays in, as a bad fix from a phone would. */
export function parseTrace(text: string): Fix[] {
  const { data, meta } = parse<Partial<Record<string, string>>>(text, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
  });
  const missing = ['time', 'lat', 'lon'].find((name) => !meta.fields?.includes(name));
  if (missing) throw new Error(`the header has no "${missing}" column`);

  return data.map((row) => ({
    at: DateTime.fromISO(row.time?.trim() ?? '', { zone: 'utc' }).toMillis(),
    lat: numberIn(row.lat) ?? NaN,
    lon: numberIn(row.lon) ?? NaN,
    accuracyM: numberIn(row.accuracy_m) ?? ACCURACY_WHEN_EMPTY_M,
    speedMps: numberIn(row.speed_mps),
  }));
}
