import { blankTruckForm } from '@/rules/forms/truckForm';

import { app } from '../../test/support/app';
import { addTruck, reportOf, saveTrip } from '../../test/support/records';

test('only the unit number is required, and it is unique', async () => {
  await addTruck('a', { unitNumber: ' t-1 ' });
  await expect(addTruck('b', { unitNumber: 'T-1' })).rejects.toThrow(
    'Another truck has this unit number.',
  );
  await expect(addTruck('b', { unitNumber: '  ' })).rejects.toThrow('Enter the unit number.');
  expect(await app.queued(app.allTrucks)).toMatchObject([
    { unitNumber: 't-1', year: null, active: true },
  ]);
});

test('a VIN is trimmed, upper-cased and 17 characters long', async () => {
  await addTruck('112', { vin: ' 1fujgldr5clbp8834 ' });
  expect((await app.queued(app.allTrucks))[0].vin).toBe('1FUJGLDR5CLBP8834');
  await expect(addTruck('112', { vin: '1FUJGLDR5CLBP883' })).rejects.toThrow(
    'A VIN has 17 characters. This has 16.',
  );
});

test('a truck plated in a province reads kilometers by default', () => {
  expect([blankTruckForm('ON').odometerUnit, blankTruckForm('TX').odometerUnit]).toEqual([
    'km',
    'mi',
  ]);
});

test('a truck with records keeps its unit and its place in reports, and is not deleted', async () => {
  await addTruck();
  await addTruck('207');
  await saveTrip('a', { miles: { TX: 10 } });
  await expect(addTruck('112', { odometerUnit: 'km' })).rejects.toThrow("unit can't change");
  await expect(app.deleteTruck('112')).rejects.toThrow('Make it inactive instead.');
  await app.deleteTruck('207');
  await addTruck('112', { active: false });
  expect(await app.queued(app.allTrucks)).toHaveLength(1);
  expect((await reportOf()).totals.miles).toBe(1000);
});
