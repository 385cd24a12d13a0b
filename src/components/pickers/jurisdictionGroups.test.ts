import { JURISDICTIONS, NON_IFTA } from '@/rules/jurisdictions';

import { jurisdictionGroups } from './jurisdictionGroups';

test('lists every real place once, with the leading ones first', () => {
  const groups = jurisdictionGroups('', { leading: ['TX', 'ON', 'TX', 'ZZ'] });
  expect(groups[0]).toEqual({ title: 'Your jurisdictions', codes: ['TX', 'ON'] });
  expect(groups.flatMap((group) => group.codes).sort()).toEqual([...JURISDICTIONS].sort());
});

test('drops a group with nothing left in it', () => {
  const titles = jurisdictionGroups(' ', { exclude: NON_IFTA }).map((group) => group.title);
  expect(titles).toEqual(['United States', 'Canada']);
});

test('a search favors the leading ones and skips the excluded', () => {
  expect(jurisdictionGroups('te', { leading: ['TX'] })[0].codes.slice(0, 2)).toEqual(['TX', 'TN']);
  expect(jurisdictionGroups('texas', { exclude: ['TX'] })).toEqual([]);
});
