import * as fc from 'fast-check';

import { readinessOf } from '@/rules/readiness';

import { WICHITA_TO_OKLAHOMA_CITY } from '../../dev/drives/roads';
import { simulateDrive, withDeadZone } from '../../dev/drives/simulate';
import { printer, shareSheet } from '../../dev/phone';
import { app, newPhone } from '../support/app';
import {
  addTruck,
  photoDraft,
  readCsv,
  recordsOf,
  reportOf,
  saveFuel,
  saveTrip,
  unzipRecords,
} from '../support/records';

const QUARTERS = ['2026-Q3', '2026-Q4'];
const total = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);
const digits = (text) => Number(text.replace(/\D/g, ''));

async function allRecords() {
  const quarters = await Promise.all(QUARTERS.map((quarter) => recordsOf(quarter)));
  return Object.fromEntries(
    ['trips', 'purchases', 'items'].map((kind) => [kind, quarters.flatMap((each) => each[kind])]),
  );
}

/** What is wrong with the records, and the figures behind it, worked out apart from the app's rules. */
function faultsFromScratch({ trips, purchases }) {
  const faults = new Map();
  for (const trip of trips) {
    const haul = trips.filter((part) => part.haulId === trip.haulId);
    const [start, end] = [haul[0].startOdometer, haul.at(-1).endOdometer];
    const recorded = total(
      haul.flatMap((part) => part.segments),
      ({ miles, typedKm }) =>
        trip.truckId === 'metric' ? (typedKm ?? Math.round(miles * 1.609344)) : miles,
    );
    const span = (end - start) * 10;
    if (start !== null && end !== null && Math.abs(span - recorded) > span / 20) {
      faults.set(`${trip.id}-odometer_mismatch`, [span, recorded, trip.truckId, haul.length]);
    }
    if (trip.segments.every(({ miles }) => miles === 0)) faults.set(`${trip.id}-zero_miles`, []);
    if (trip.gaps.some((gap) => !gap.settled)) faults.set(`${trip.id}-gps_gap`, []);
    const unknown = trip.segments.find(({ jurisdiction }) => jurisdiction === 'ZZ')?.miles;
    if (unknown) faults.set(`${trip.id}-unknown_jurisdiction`, [unknown]);
  }
  for (const {
    id,
    truckId,
    quarter,
    jurisdiction,
    fuelType,
    receipt,
    quantity,
    unit,
    gallons,
  } of purchases) {
    if (!receipt) faults.set(`${id}-missing_receipt`, [jurisdiction, quantity, unit]);
    const driven = trips
      .filter((trip) => trip.truckId === truckId && trip.quarter === quarter)
      .some((trip) =>
        trip.segments.some((segment) => segment.jurisdiction === jurisdiction && segment.miles > 0),
      );
    if (fuelType === 'diesel' && !driven)
      faults.set(`${id}-fuel_no_trip`, [truckId, quarter, jurisdiction, gallons]);
  }
  return faults;
}

async function expectOneSetOfFigures(quarter) {
  const [records, report] = [await recordsOf(quarter), await reportOf(quarter)];
  const miles = total(
    records.trips.flatMap((trip) => trip.segments),
    (segment) => segment.miles,
  );
  const gallons = total(records.purchases, (purchase) =>
    purchase.fuelType === 'diesel' ? purchase.gallons : 0,
  );
  const column = (bytes, name) => total(readCsv(bytes), (row) => digits(row[name]));

  await app.exportCsv(report);
  const csv = shareSheet.shared.at(-1).bytes;
  await app.exportPdf(report);
  const pdfCells = [...printer.printed.at(-1).html.matchAll(/"number">([\d,.]+)</g)].map(
    ([, cell]) => digits(cell),
  );
  const zip = await unzipRecords(report);

  const rowCells = report.rows.flatMap((row) => [row.miles, row.gallons]);
  expect(readCsv(csv).flatMap((row) => [digits(row.miles), digits(row.gallons)])).toEqual(rowCells);
  expect(pdfCells).toEqual([...rowCells, miles, gallons]);
  for (const file of [csv, zip['monthly-totals.csv']])
    expect([column(file, 'miles'), column(file, 'gallons')]).toEqual([miles, gallons]);
  expect([
    readinessOf(records).miles,
    column(zip['trips.csv'], 'miles'),
    column(zip['trip-miles.csv'], 'miles'),
  ]).toEqual([miles, miles, miles]);
  expect(column(zip['fuel.csv'], 'reported_gallons')).toBe(gallons);
}

const truckId = fc.constantFrom('112', 'metric');
const day = fc.constantFrom('2026-08-10', '2026-09-30', '2026-10-01', '2026-12-02');
const miles = fc.dictionary(
  fc.constantFrom('TX', 'OK', 'KS', 'ZZ'),
  fc.constantFrom(0, 50, 100, 33.33, 1207.01),
  { maxKeys: 3 },
);
const pick = fc.nat();

const edit = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('trip'),
      pick,
      day,
      overnight: fc.boolean(),
      form: fc.record({
        truckId,
        miles,
        startOdometer: fc.constantFrom('', '1000'),
        endOdometer: fc.constantFrom('', '1100', '1150'),
      }),
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('fuel'),
      pick,
      receipt: fc.constantFrom('new', null, 'unchanged'),
      form: fc.record({
        truckId,
        date: day,
        jurisdiction: fc.constantFrom('TX', 'OK', 'KS'),
        quantity: fc.constantFrom('43.034', '120'),
        unit: fc.constantFrom('gal', 'L'),
        fuelType: fc.constantFrom('diesel', 'diesel', 'def', 'reefer'),
      }),
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constantFrom(
        'drive',
        'share',
        'delete trip',
        'delete fuel',
        'dismiss',
        'dismiss',
        'reopen',
        'receipts',
      ),
      pick,
      day,
      truckId,
    }),
  },
);

async function apply({ kind, pick, ...edit }, { trips, purchases, items }, newId) {
  const oneOf = (list, spare = 0) => list[pick % (list.length + spare)];
  const item = oneOf(
    items
      .filter(({ state }) => state !== 'resolved')
      .sort((a, b) => `${a.day}${a.reason}`.localeCompare(`${b.day}${b.reason}`)),
  );
  const trip = oneOf(trips, 2);
  // A part of a split trip can't leave its quarter.
  const isSplit = trips.some((part) => part !== trip && part.haulId === trip?.haulId);
  const gapped = oneOf(trips.filter((trip) => trip.gaps.length > 0));
  const dates = edit.overnight
    ? { startDay: '2026-09-30', endDay: '2026-10-01' }
    : { day: edit.day };
  const fixes = () =>
    simulateDrive(WICHITA_TO_OKLAHOMA_CITY, Date.parse(`${edit.day}T23:00-05:00`), {
      everySeconds: 90,
    });
  await {
    trip: () =>
      saveTrip(trip?.id ?? newId, {
        ...(!isSplit && { ...dates, startTime: '08:00', endTime: '09:00' }),
        ...edit.form,
      }),
    fuel: async () =>
      saveFuel(
        oneOf(purchases, 2)?.id ?? newId,
        edit.form,
        edit.receipt === 'new' ? await photoDraft() : edit.receipt,
      ),
    drive: () => app.recordDrive(edit.truckId, withDeadZone(fixes(), 29, 55), { batchSize: 100 }),
    share: () => gapped && app.shareGapMiles(gapped.id, gapped.gaps[0].toAt),
    'delete trip': () => app.deleteTrip(oneOf(trips)?.id ?? 'none'),
    'delete fuel': () => app.deleteFuel(oneOf(purchases)?.id ?? 'none'),
    dismiss: () => item && app.dismissItem(item.id, 'Checked'),
    reopen: () => item && app.reopenItem(item.id),
    receipts: () => app.changeSettings({ receiptRequired: pick % 2 === 0 }),
  }[kind]();
  return item?.id;
}

test('after any edit, the items equal those worked out from scratch, and every export agrees', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(edit, { minLength: 15, maxLength: 30 }), async (edits) => {
      newPhone();
      await addTruck();
      await addTruck('metric', { odometerUnit: 'km' });
      const dismissed = new Map();

      for (const [index, each] of edits.entries()) {
        const itemId = await apply(each, await allRecords(), `record${index}`);
        const records = await allRecords();
        const faults = faultsFromScratch(records);
        const { receiptRequired } = await app.queued(app.storedSettings);
        const counts = (id) => receiptRequired || !id.endsWith('missing_receipt');

        if (each.kind === 'dismiss' && itemId) dismissed.set(itemId, String(faults.get(itemId)));
        if (each.kind === 'reopen') dismissed.delete(itemId);
        for (const [id, figures] of dismissed)
          if (String(faults.get(id)) !== figures) dismissed.delete(id);

        const inState = (state) =>
          records.items
            .filter((item) => item.state === state)
            .map((item) => item.id)
            .sort();
        const open = [...faults.keys()].filter((id) => counts(id) && !dismissed.has(id)).sort();
        expect([inState('open'), inState('dismissed')]).toEqual([
          open,
          [...dismissed.keys()].sort(),
        ]);
        for (const { id, status } of records.trips) {
          expect(status).toBe(
            open.some((openId) => openId.startsWith(`${id}-`)) ? 'needs_review' : 'complete',
          );
        }
        for (const quarter of QUARTERS) await expectOneSetOfFigures(quarter);
      }
    }),
    { seed: 4, numRuns: 25 },
  );
}, 600_000);
