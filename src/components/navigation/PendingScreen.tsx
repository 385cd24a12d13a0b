import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Query } from '@/state/useQuery';

import { Loaded } from '../feedback/Loaded';
import { BackHeader } from '../layout/Header';
import { Screen } from '../layout/Screen';

/** Stands in for a form until its record has been read. */
export function PendingScreen({
  title,
  query,
}: {
  title: string;
  query: Query<unknown>;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen header={<BackHeader title={title} onBack={navigation.goBack} />}>
      <Loaded query={query} />
    </Screen>
  );
}
