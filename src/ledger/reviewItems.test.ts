import { app } from '../../test/support/app';
import { addTruck, saveFuel, saveTrip } from '../../test/support/records';

const counts = (truckId = null) => app.queued(app.openItemCounts, truckId);

test('open counts follow a record to another truck and quarter, and go when it does', async () => {
  await addTruck();
  await addTruck('207');
  await saveTrip('trip', { miles: { ZZ: 4 } });
  await saveFuel('fuel');
  expect(await counts('112')).toEqual([{ quarter: '2026-Q4', count: 3 }]);

  await saveTrip('trip', { truckId: '207', day: '2026-08-01' });
  await saveFuel('fuel', { truckId: '207', date: '2026-05-01' });
  expect(await counts('112')).toEqual([]);
  expect(await counts('207')).toEqual([
    { quarter: '2026-Q3', count: 1 },
    { quarter: '2026-Q2', count: 2 },
  ]);

  await app.deleteTrip('trip');
  await app.deleteFuel('fuel');
  expect(await counts()).toEqual([]);
});
