import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { LocationAccess } from '@/lib/location';
import { HAS_SYSTEM_SETTINGS, openLocationSwitch, openSystemSettings } from '@/lib/systemSettings';

import { Banner } from '../feedback/Banner';
import { useAddRecord } from '../records/useAddRecord';

const PROBLEMS: Partial<Record<LocationAccess, { title: string; fix: string }>> = {
  denied: { title: "Location isn't allowed", fix: 'Allow it for Quartermile' },
  off: { title: 'Location is turned off', fix: 'Turn it on' },
  approximate: { title: 'Location is only approximate', fix: 'Turn on precise location' },
};

/** Says why miles can't be counted, and offers both ways forward. Draws nothing when they can. */
export function LocationBanner({ access }: { access: LocationAccess | null }): ReactNode {
  const navigation = useNavigation();
  const addRecord = useAddRecord();
  const problem = access && PROBLEMS[access];
  if (!problem) return null;

  const manual = {
    label: 'Enter a manual trip',
    onPress: addRecord(() => navigation.navigate('TripDetail')),
  };
  const settings = {
    label: 'Open settings',
    onPress: access === 'off' ? openLocationSwitch : openSystemSettings,
  };
  return (
    <Banner
      tone="warning"
      title={problem.title}
      body={`Miles can't be counted. ${problem.fix}, or enter your trips by hand.`}
      actions={HAS_SYSTEM_SETTINGS ? [settings, manual] : [manual]}
    />
  );
}
