// Ninety days of a two-truck fleet out of Dallas, entered through the real actions.
import { saveFuel } from '@/actions/fuel';
import { finishSetup } from '@/actions/settings';
import { today } from '@/actions/today';
import { blankTrip, saveTrip } from '@/actions/trips';
import { saveTruck } from '@/actions/trucks';
import { queued } from '@/ledger/queue';
import { newId } from '@/ledger/sql';
import { tripById } from '@/ledger/trips';
import { allTrucks } from '@/ledger/trucks';
import { timeZone } from '@/lib/clock';
import type { ReceiptDraft } from '@/lib/receipts';
import { addDays, instantOf, MINUTE, type Day } from '@/rules/days';
import { blankFuelForm, type FuelForm } from '@/rules/forms/fuelForm';
import { tripFormOf, type TripForm } from '@/rules/forms/tripForm';
import { blankTruckForm } from '@/rules/forms/truckForm';
import { groupBy, sum } from '@/rules/lists';
import { startTracking, stepBatch } from '@/rules/mileage/step';

import { recordDrive } from '../drives/recordDrive';
import { LANES } from '../drives/roads';
import { simulateDrive, withDeadZone } from '../drives/simulate';

// Before this, the fleet typed its trips in.
const DAYS_BY_GPS = 21;

const TRUCKS = [
  { unit: 112, odometer: 276_410, year: '2021', make: 'Freightliner', model: 'Cascadia' },
  { unit: 207, odometer: 401_885, year: '2019', make: 'Kenworth', model: 'T680' },
];

const STOPS: Pick<FuelForm, 'vendor' | 'jurisdiction'>[] = [
  { vendor: 'Flint Hills Truck Stop', jurisdiction: 'KS' },
  { vendor: 'Caddo Valley Fuel', jurisdiction: 'AR' },
  { vendor: 'Joplin 44 Fuel', jurisdiction: 'MO' },
  { vendor: 'Red River Travel Stop', jurisdiction: 'TX' },
  { vendor: 'Arbuckle Truck Plaza', jurisdiction: 'OK' },
];

interface Rig {
  truckId: string;
  odometer: number;
}

async function addTrucks(): Promise<Rig[]> {
  const rigs: Rig[] = [];
  for (const { unit, odometer, ...details } of TRUCKS) {
    const taken = (await queued(allTrucks)).map((truck) => truck.unitNumber);
    let free = unit;
    while (taken.includes(String(free))) free++;
    const truckId = newId();
    await saveTruck(truckId, {
      ...blankTruckForm('TX'),
      ...details,
      unitNumber: String(free),
      plate: `R${free}480`,
    });
    rigs.push({ truckId, odometer });
  }
  return rigs;
}

function roll(rig: Rig, miles: number): [string, string] {
  const start = rig.odometer;
  rig.odometer += Math.round(miles);
  return [String(start), String(rig.odometer)];
}

async function describeTrip(
  id: string,
  truckId: string,
  details: Partial<TripForm>,
): Promise<void> {
  const trip = (await queued(tripById, id)) ?? blankTrip(id, truckId);
  await saveTrip(id, { ...tripFormOf(trip, 'mi'), ...details });
}

async function drive(
  rig: Rig,
  day: Day,
  lane: number,
  way: 'out' | 'home' | 'home through a dead zone',
): Promise<number> {
  const { from, route, road } = LANES[lane];
  const startedAt = instantOf(day, '05:30', timeZone()) + (rig.odometer % 97) * MINUTE;
  // The yard that a load goes to differs a little each time.
  const yard = (rig.odometer % 23) / 100;
  const ends = [...road, [32.78 - yard, -96.85]] as typeof road;
  const fixes = simulateDrive(way === 'out' ? ends.reverse() : ends, startedAt, {
    everySeconds: 60,
  });
  const { hops } = stepBatch(startTracking(startedAt), fixes, Infinity);
  const miles = sum(hops, (hop) => hop.miles);
  const [startOdometer, endOdometer] = roll(rig, miles * 1.006);
  const [origin, destination] = way === 'out' ? ['Dallas, TX', from] : [from, 'Dallas, TX'];
  const details = {
    startOdometer,
    endOdometer,
    origin,
    destination,
    route,
    notes: `Load ${rig.odometer % 100_000}`,
  };

  if (day < addDays(today(), -DAYS_BY_GPS)) {
    const segments = [...groupBy(hops, (hop) => hop.point.jurisdiction)].map(
      ([jurisdiction, within]) => ({
        jurisdiction,
        distance: sum(within, (hop) => hop.miles).toFixed(0),
      }),
    );
    await describeTrip(newId(), rig.truckId, {
      ...details,
      segments,
      startDay: day,
      startTime: '06:00',
      endDay: day,
      endTime: '13:00',
    });
  } else {
    const heard = way === 'home through a dead zone' ? withDeadZone(fixes, 29, 67) : fixes;
    const id = await recordDrive(rig.truckId, heard, { batchSize: heard.length });
    if (id) await describeTrip(id, rig.truckId, details);
  }
  return miles;
}

function fuel(
  rig: Rig,
  date: Day,
  gallons: number,
  details: Partial<FuelForm>,
  receipt: ReceiptDraft | null,
): Promise<void> {
  const price = 3.55 + (rig.odometer % 40) / 100;
  const typed = { quantity: gallons.toFixed(3), totalCost: (gallons * price).toFixed(2) };
  return saveFuel(
    newId(),
    blankFuelForm({ truckId: rig.truckId, date, ...typed, ...details }),
    receipt,
  );
}

/** Its last few days hold the usual slips, so that there is something to review. */
export async function loadSampleQuarter(receipt: ReceiptDraft): Promise<void> {
  const daysAgo = (days: number): Day => addDays(today(), -days);
  await finishSetup(
    {
      homeBase: 'TX',
      regularJurisdictions: ['TX', 'OK', 'AR', 'KS', 'MO'],
      carrierName: 'Sample Freight LLC',
    },
    null,
  );
  const rigs = await addTrucks();

  for (let round = 28; round >= 0; round--) {
    const [rig, lane] = [rigs[(round + 1) % 2], round % LANES.length];
    const out = await drive(rig, daysAgo(round * 3 + 3), lane, 'out');
    const home = await drive(
      rig,
      daysAgo(round * 3 + 2),
      lane,
      round === 0 ? 'home through a dead zone' : 'home',
    );
    await fuel(
      rig,
      daysAgo(round * 3 + 2),
      (out + home) / 6.9,
      STOPS[[lane, 4, 3, lane, 4][round % 5]],
      receipt,
    );
  }

  const [rig] = rigs;
  const [startOdometer, endOdometer] = roll(rig, 100);
  await describeTrip(newId(), rig.truckId, {
    startDay: daysAgo(1),
    startTime: '16:10',
    endDay: daysAgo(1),
    endTime: '18:15',
    startOdometer,
    endOdometer,
    segments: [
      { jurisdiction: 'TX', distance: '70' },
      { jurisdiction: 'OK', distance: '50' },
    ],
  });
  await fuel(rig, daysAgo(1), 42.5, { vendor: 'Ardmore Fuel Plaza', jurisdiction: 'OK' }, null);
  await fuel(rig, daysAgo(4), 36.4, { vendor: 'Greenwood Diesel', jurisdiction: 'LA' }, receipt);
  await fuel(rig, daysAgo(5), 9.8, { ...STOPS[3], fuelType: 'def' }, receipt);
}
