import { openTrip } from '@/actions/tracking/startTrip';
import { closeTrip } from '@/actions/tracking/stopTrip';
import { takeFixes } from '@/actions/tracking/takeFixes';
import type { Instant } from '@/rules/days';
import { isAccurate, type Fix } from '@/rules/mileage/fixes';

import { setClock } from '../clock';

const usableTimes = (fixes: Fix[]): Instant[] =>
  fixes
    .filter(isAccurate)
    .map((fix) => fix.at)
    .filter(Number.isFinite);

const latest = (times: Instant[]): Instant => times.reduce((a, b) => Math.max(a, b));

/** From the first fix of usable accuracy to the latest. */
export function driveTimes(fixes: Fix[]): { startedAt: Instant; endedAt: Instant } {
  const times = usableTimes(fixes);
  if (times.length === 0) throw new Error('no readable row has an accuracy of 50 m or better');
  return { startedAt: times[0], endedAt: latest(times) };
}

/** A row dated in the future is no sign of the time, so the clock never passes the next batch. */
function clockAfter(clock: Instant, batch: Fix[], next: Fix[]): Instant {
  const [reached, limit] = [batch, next].map((fixes) => latest([clock, ...usableTimes(fixes)]));
  return limit > clock ? Math.min(reached, limit) : reached;
}

interface Options {
  odometers?: [start: string, end: string];
  batchSize?: number;
  /** Runs before each batch, and ends the drive early by answering false. */
  keepGoing?: () => Promise<boolean>;
}

/** Records a drive as one trip through the real actions, with the app's clock following the fixes. */
export async function recordDrive(
  truckId: string,
  fixes: Fix[],
  options: Options = {},
): Promise<string | null> {
  const { odometers = ['', ''], batchSize = 10, keepGoing } = options;
  let clock = driveTimes(fixes).startedAt;
  try {
    setClock(clock);
    await openTrip(truckId, odometers[0]);
    for (let sent = 0; sent < fixes.length && (await keepGoing?.()) !== false; sent += batchSize) {
      const batch = fixes.slice(sent, sent + batchSize);
      setClock(
        (clock = clockAfter(clock, batch, fixes.slice(sent + batchSize, sent + 2 * batchSize))),
      );
      await takeFixes(batch);
    }
    return await closeTrip(odometers[1]);
  } finally {
    setClock(null);
  }
}
