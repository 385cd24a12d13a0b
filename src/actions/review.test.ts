import { app } from '../../test/support/app';
import {
  addTruck,
  itemsOf,
  openReasons,
  saveFuel,
  saveTrip,
  tripOf,
} from '../../test/support/records';

beforeEach(async () => {
  await addTruck();
  await saveTrip('a', { startOdometer: '1000', endOdometer: '1100', miles: { TX: 120 } });
});

test('a dismissed item stays dismissed until its figures change', async () => {
  await app.dismissItem((await itemsOf('a'))[0].id, ' Hub odometer is off ');
  await saveTrip('a', { notes: 'Load 88213' });
  expect(await itemsOf('a')).toMatchObject([{ state: 'dismissed', note: 'Hub odometer is off' }]);
  expect((await tripOf('a')).status).toBe('complete');
  await saveTrip('a', { miles: { TX: 130 } });
  expect(await itemsOf('a')).toMatchObject([{ state: 'open' }]);
});

test("Mark reviewed needs a note, dismisses all of a trip's items, and can be undone", async () => {
  await saveTrip('a', { miles: {} });
  await expect(app.markReviewed('a', ' ')).rejects.toThrow('Add a short note');
  await app.markReviewed('a', 'Towed');
  const items = await itemsOf('a');
  expect(items.map(({ state, note }) => [state, note])).toEqual([
    ['dismissed', 'Towed'],
    ['dismissed', 'Towed'],
  ]);
  await app.reopenItem(items[0].id);
  expect([await openReasons('a'), (await tripOf('a')).status]).toEqual([
    [items[0].reason],
    'needs_review',
  ]);
});

test('the receipt setting re-checks every quarter', async () => {
  await saveFuel('new');
  await saveFuel('old', { date: '2025-02-01' });
  const counts = () => app.queued(app.openItemCounts, null);
  const required = [
    { quarter: '2026-Q4', count: 2 },
    { quarter: '2025-Q1', count: 2 },
  ];
  expect(await counts()).toEqual(required);
  await app.changeSettings({ receiptRequired: false });
  expect([await openReasons('new'), await openReasons('old')]).toEqual([[], ['fuel_no_trip']]);
  await app.changeSettings({ receiptRequired: true });
  expect(await counts()).toEqual(required);
});

test("deleting a jurisdiction's only trip flags its fuel", async () => {
  await saveFuel('fuel');
  await app.deleteTrip('a');
  expect(await openReasons('fuel')).toEqual(['fuel_no_trip', 'missing_receipt']);
});

test('a dismissed receipt stays dismissed while receipts are made optional and required again', async () => {
  await saveFuel('fuel');
  await app.dismissItem('fuel-missing_receipt', 'Printer was out');
  for (const receiptRequired of [false, true]) await app.changeSettings({ receiptRequired });
  expect(await itemsOf('fuel')).toMatchObject([{ state: 'dismissed' }]);
});
