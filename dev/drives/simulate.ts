import { SECOND, type Instant } from '@/rules/days';
import { metersBetween, METERS_PER_MILE } from '@/rules/mileage/distance';
import type { Fix } from '@/rules/mileage/fixes';

import type { Road } from './roads';

/** The fixes that a phone would give along a road, with the last one at its very end. */
export function simulateDrive(
  road: Road,
  startedAt: Instant,
  { mph = 62, everySeconds = 5 } = {},
): Fix[] {
  const speedMps = (mph * METERS_PER_MILE) / 3600;
  const fixes: Fix[] = [];
  const addFix = (lat: number, lon: number): void => {
    fixes.push({
      at: startedAt + fixes.length * everySeconds * SECOND,
      lat,
      lon,
      accuracyM: 5,
      speedMps,
    });
  };

  const corners = road.map(([lat, lon]) => ({ lat, lon }));
  let along = 0;
  corners.slice(1).forEach((to, index) => {
    const from = corners[index];
    const length = metersBetween(from, to);
    for (; along < length; along += speedMps * everySeconds) {
      addFix(
        from.lat + ((to.lat - from.lat) * along) / length,
        from.lon + ((to.lon - from.lon) * along) / length,
      );
    }
    along -= length;
  });
  addFix(...road[road.length - 1]);
  return fixes;
}

/** Takes out the fixes between two times, given in minutes from the first. */
export const withDeadZone = (fixes: Fix[], from: number, to: number): Fix[] =>
  fixes.filter(
    ({ at }) => at <= fixes[0].at + from * 60 * SECOND || at >= fixes[0].at + to * 60 * SECOND,
  );
