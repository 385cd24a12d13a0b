import { useState, type ReactNode } from 'react';

import { PendingScreen } from '@/components';
import type { ScreenProps } from '@/constants/routes';
import { newId } from '@/ledger/sql';
import { useQuery } from '@/state/useQuery';

import { TripEditor } from './TripEditor';
import { tripSheet } from './tripSheet';

export function TripDetailScreen({ route: { params = {} } }: ScreenProps<'TripDetail'>): ReactNode {
  const [spareId] = useState(() => newId());
  const query = useQuery(tripSheet, params.tripId ?? spareId, params);
  if (!query.data) return <PendingScreen title="Trip" query={query} />;
  return <TripEditor key={query.data.trip.id} sheet={query.data} isNew={!params.tripId} />;
}
