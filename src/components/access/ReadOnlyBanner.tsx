import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { usePro } from '@/state/settings';

import { Banner } from '../feedback/Banner';

/** Draws nothing with Pro. */
export function ReadOnlyBanner(): ReactNode {
  const navigation = useNavigation();
  if (usePro()) return null;
  return (
    <Banner
      tone="info"
      title="Your records are read-only"
      body="You can view and export everything. Adding and editing need Pro."
      actions={[{ label: 'Get Pro', onPress: () => navigation.navigate('Paywall') }]}
    />
  );
}
