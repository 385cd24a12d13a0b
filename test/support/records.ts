// Short ways to enter records through the real actions, and to read them back.
import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';

import { blankFuelForm } from '@/rules/forms/fuelForm';
import { tripFormOf } from '@/rules/forms/tripForm';
import { blankTruckForm } from '@/rules/forms/truckForm';
import { buildReport } from '@/rules/report/report';
import { truckOf } from '@/rules/trucks';

import { gps, photos, pickers, shareSheet, sqlite } from '../../dev/phone';
import { app, setTime } from './app';

/** The truck's id is its unit number, unless the details give another number. */
export async function addTruck(id = '112', details = {}) {
  await app.setPro(true);
  await app.saveTruck(id, { ...blankTruckForm(), unitNumber: id, ...details });
}

export const rowsOf = (distances) =>
  Object.entries(distances).map(([jurisdiction, distance]) => ({
    jurisdiction,
    distance: String(distance),
  }));

export const tripOf = (id) => app.queued(app.tripById, id);

export async function tripForm(id) {
  const trip = (await tripOf(id)) ?? app.blankTrip(id, '112');
  return tripFormOf(trip, truckOf(trip, await app.queued(app.allTrucks)).odometerUnit);
}

/** Adds a manual trip, or edits any trip. `day` sets both of its dates. */
export async function saveTrip(id, { miles, day, ...changes } = {}) {
  await app.saveTrip(id, {
    ...(await tripForm(id)),
    ...(miles && { segments: rowsOf(miles) }),
    ...(day && { startDay: day, endDay: day }),
    ...changes,
  });
}

export const fuelForm = (changes = {}) =>
  blankFuelForm({
    truckId: '112',
    date: app.today(),
    jurisdiction: 'TX',
    quantity: '100',
    totalCost: '389.90',
    ...changes,
  });

export const saveFuel = (id, changes, receipt) => app.saveFuel(id, fuelForm(changes), receipt);

export function photoDraft(size = { width: 4000, height: 3000 }) {
  pickers.photos.push(photos.make(size));
  return app.draftFromLibrary();
}

/** Hands fixes to the background task, with the phone's clock at the last of them. */
export async function deliver(fixes) {
  setTime(Math.max(Date.now(), ...fixes.map((fix) => fix.at)));
  await gps.deliver(fixes);
}

export const milesOf = (trip) =>
  Object.fromEntries(
    trip.segments
      .filter(({ miles }) => miles > 0)
      .map(({ jurisdiction, miles }) => [jurisdiction, miles / 100]),
  );

export const recordsOf = (quarter = '2026-Q4', truckId = null) =>
  app.queued(app.quarterRecords, quarter, truckId);

export const reportOf = async (quarter, truckId, fuelType) =>
  buildReport(await recordsOf(quarter, truckId), fuelType);

export const itemsOf = (recordId) => app.queued(app.itemsOfRecords, [recordId]);

export const openReasons = async (recordId) =>
  (await itemsOf(recordId))
    .filter((item) => item.state === 'open')
    .map((item) => item.reason)
    .sort();

/** Every row of every table. */
export function dumpDatabase() {
  const [tables] = sqlite.file.exec(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  return Object.fromEntries(
    (tables?.values ?? []).map(([name]) => [
      name,
      sqlite.file.exec(`SELECT * FROM ${name}`)[0]?.values ?? [],
    ]),
  );
}

export const readCsv = (bytes) =>
  parse(strFromU8(bytes), { header: true, skipEmptyLines: true }).data;

export async function unzipRecords(report) {
  await app.exportSupportingRecords(report, () => {});
  return unzipSync(shareSheet.shared.at(-1).bytes);
}
