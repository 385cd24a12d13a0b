import { DateTime } from 'luxon';
import { parse } from 'papaparse';

import type { Fix } from '@/rules/mileage/fixes';

const ACCURACY_WHEN_EMPTY_M = 10;

const numberIn = (field = ''): number | null => (field === '' ? null : Number(field));

/** Reads `time,lat,lon,accuracy_m,speed_mps`. A row that can't be read is left out, and `skip` is told why. */
export function parseTrace(text: string, skip: (reason: string) => void = console.warn): Fix[] {
  const { data, meta } = parse<Partial<Record<string, string>>>(text.replace(/\r\n?/g, '\n'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: (name) => name.trim().toLowerCase(),
    transform: (field) => field.normalize('NFKC').trim(),
  });
  const missing = ['time', 'lat', 'lon'].find((name) => !meta.fields?.includes(name));
  if (missing) throw new Error(`the header has no "${missing}" column`);

  return data.flatMap((row, index) => {
    const read = {
      time: DateTime.fromISO(row.time ?? '', { zone: 'utc' }).toMillis(),
      lat: numberIn(row.lat) ?? NaN,
      lon: numberIn(row.lon) ?? NaN,
      accuracy_m: numberIn(row.accuracy_m) ?? ACCURACY_WHEN_EMPTY_M,
      speed_mps: numberIn(row.speed_mps),
    };
    const [bad] = Object.entries(read).find(([, value]) => Number.isNaN(value)) ?? [];
    if (!bad)
      return {
        at: read.time,
        lat: read.lat,
        lon: read.lon,
        accuracyM: read.accuracy_m,
        speedMps: read.speed_mps,
      };
    skip(
      `row ${index + 1} is left out: ${bad} "${row[bad] ?? ''}" is not ${bad === 'time' ? 'ISO 8601' : 'a number'}`,
    );
    return [];
  });
}
