import { create, useStore } from 'zustand';

import { trackingStatus, type TrackingStatus } from '@/actions/tracking/status';
import { liveTrip, type LiveTrip } from '@/ledger/liveTrip';
import { queued } from '@/ledger/queue';
import { allTrucks } from '@/ledger/trucks';
import type { Hundredths } from '@/rules/amounts';
import type { Truck } from '@/rules/records';
import { tripsDistance } from '@/rules/trips';
import { truckOf } from '@/rules/trucks';

export interface ShownTrip extends LiveTrip {
  truck: Truck;
}

/** The whole trip so far, in its truck's unit. */
export const distanceSoFar = ({ earlierParts, trip, truck }: ShownTrip): Hundredths =>
  tripsDistance([...earlierParts, trip], truck.odometerUnit);

/** Null when no trip is running. */
export const useLiveTrip = create<ShownTrip | null>(() => null);

export const useTrackingStatus = <T>(select: (status: TrackingStatus) => T): T =>
  useStore(trackingStatus, select);

export const reloadLiveTrip = (): Promise<void> =>
  queued(async (db) => {
    const live = await liveTrip(db);
    useLiveTrip.setState(live && { ...live, truck: truckOf(live.trip, await allTrucks(db)) }, true);
  });
