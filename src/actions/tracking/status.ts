import { createStore } from 'zustand/vanilla';

import type { LocationAccess } from '@/lib/location';
import type { Fix } from '@/rules/mileage/fixes';

/** How tracking is faring right now. Unlike the trip itself, none of it is worth storing. */
export interface TrackingStatus {
  /** Null until it has been looked at. */
  access: LocationAccess | null;
  /** The system wouldn't start sending fixes. */
  refused: boolean;
  /** The newest fix, even one too rough to count. */
  lastFix: Fix | null;
  /** Why fixes can't be saved, for as long as they can't. */
  saveProblem: string | null;
}

export const IDLE: TrackingStatus = {
  access: null,
  refused: false,
  lastFix: null,
  saveProblem: null,
};

export const trackingStatus = createStore<TrackingStatus>(() => IDLE);
