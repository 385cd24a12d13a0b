import type { ReactNode } from 'react';

import { StatusChip } from '@/components';
import type { Trip } from '@/rules/records';

const CHIPS = {
  active: { tone: 'info', label: 'In progress' },
  needs_review: { tone: 'warning', label: 'Needs review' },
  complete: { tone: 'good', label: 'Complete' },
} as const;

export const TripStatus = ({ trip }: { trip: Trip }): ReactNode => (
  <StatusChip {...CHIPS[trip.status]} />
);
