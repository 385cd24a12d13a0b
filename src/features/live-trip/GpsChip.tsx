import type { ReactNode } from 'react';

import { StatusChip } from '@/components';
import type { ShownTrip } from '@/state/liveTrip';

import { useSignal } from './useSignal';

const METERS_PER_FOOT = 0.3048;

export function GpsChip({ live }: { live: ShownTrip }): ReactNode {
  const { signal, accuracyM } = useSignal(live);
  const meters = accuracyM ?? 0;
  const accuracy =
    live.truck.odometerUnit === 'km'
      ? `${Math.round(meters)} m`
      : `${Math.round(meters / METERS_PER_FOOT)} ft`;
  switch (signal) {
    case 'searching':
      return <StatusChip icon="search" label="Searching for GPS" />;
    case 'good':
      return <StatusChip tone="good" icon="radio-outline" label={`GPS good · ${accuracy}`} />;
    case 'weak':
      return (
        <StatusChip tone="warning" icon="warning" label="GPS weak · miles aren't being counted" />
      );
    case 'lost':
      return (
        <StatusChip
          tone="error"
          icon="alert-circle"
          label="GPS lost · miles aren't being counted"
        />
      );
  }
}
