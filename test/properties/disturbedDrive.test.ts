import * as fc from 'fast-check';

import { simulateDrive, withDeadZone } from '../../dev/drives/simulate';
import { app, failStatement, restartApp, setTime } from '../support/app';
import { addTruck, deliver, dumpDatabase, milesOf } from '../support/records';

const START = Date.parse('2026-12-31T23:40:00-06:00');

// Over a state line and New Year, with a bad first fix, a spike, rough fixes, a dead zone and a jump.
const FIXES = withDeadZone(
  simulateDrive(
    [
      [37.2, -97.34],
      [37.02, -97.3],
      [36.8, -97.36],
      [36.5, -97.3],
    ],
    START,
    { everySeconds: 20 },
  ),
  24,
  36,
).map((fix, index) => ({
  ...fix,
  lat: fix.lat + ([0, 17].includes(index) ? 1 : 0) - (index > 90 ? 0.1 : 0),
  accuracyM: index % 13 === 5 ? 80 : 5,
}));

const batch = fc.record({
  // Their number is the batch's size, and they shuffle it.
  order: fc.array(fc.nat(), { minLength: 1, maxLength: 30, size: 'max' }),
  repeat: fc.option(fc.nat(), { freq: 2 }),
  failAt: fc.option(fc.integer({ min: 1, max: 14 }), { freq: 2 }),
  restart: fc.constantFrom(true, ...Array(9).fill(false)),
});

async function send(fixes, failAt) {
  failStatement(failAt);
  await deliver(fixes);
  failStatement(null);
}

async function record(batches) {
  setTime(START);
  await app.startTrip('112', '');
  const [unsent, sent] = [[...FIXES], []];
  for (const { order, repeat, failAt, restart } of batches) {
    const fixes = unsent.splice(0, order.length).map((fix, index) => [order[index], fix]);
    sent.push(fixes.sort(([a], [b]) => a - b).map(([, fix]) => fix));
    await send(sent.at(-1), failAt);
    if (restart) restartApp();
    if (repeat !== null) await send(sent[repeat % sent.length]);
  }
  await send(unsent);

  const haul = await app.queued(app.haulOf, await app.stopTrip(''));
  const pointTimes = dumpDatabase().trackPoints.map(([, at]) => at);
  for (const part of haul) await app.deleteTrip(part.id);
  return { miles: haul.map(milesOf), gaps: haul.flatMap((part) => part.gaps), pointTimes };
}

test('random batches, repeats, shuffles, failed writes and kills change no mile and no point', async () => {
  await addTruck();
  const undisturbed = await record([]);
  expect(undisturbed.miles.map(Object.keys)).toEqual([['KS', 'OK'], ['OK']]);
  expect(undisturbed.gaps.map((gap) => gap.kind)).toEqual(['silence', 'jump']);
  expect(new Set(undisturbed.pointTimes).size).toBe(undisturbed.pointTimes.length);

  await fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(batch, { minLength: 4, maxLength: 12 })),
      async (batches) => {
        expect(await record(batches)).toEqual(undisturbed);
      },
    ),
    { seed: 2026, numRuns: 520 },
  );
}, 600_000);
