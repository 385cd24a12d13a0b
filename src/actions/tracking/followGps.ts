import { liveTrip } from '@/ledger/liveTrip';
import { queued } from '@/ledger/queue';
import {
  currentReading,
  locationAccess,
  onReadings,
  startReadings,
  stopReadings,
  type LocationAccess,
} from '@/lib/location';
import type { Fix } from '@/rules/mileage/fixes';

import { quietly } from '../patience';
import { setSilenceAlarm } from './alarms';
import { IDLE, trackingStatus } from './status';
import { takeFixes } from './takeFixes';

export const canCountMiles = (access: LocationAccess): boolean =>
  access === 'always' || access === 'whileInUse';

/** A fresh fix as a batch, which is empty if none came in time. */
export async function askForFix(): Promise<Fix[]> {
  const fix = await currentReading();
  return fix ? [fix] : [];
}

/** Has the phone send fixes if a trip is running, and stop if none is. Safe to call at any time. */
export async function followGps(): Promise<void> {
  const access = await locationAccess();
  if (!(await queued(liveTrip))) {
    trackingStatus.setState({ ...IDLE, access });
    await Promise.allSettled([stopReadings(), setSilenceAlarm(null)]);
    return;
  }
  // With approximate location the watch still runs, so that it counts again once made precise.
  const wanted = canCountMiles(access) || access === 'approximate';
  const refused = wanted && (await quietly(startReadings(access))) === null;
  trackingStatus.setState({ access, refused });
  await takeFixes([]);
}

/** Notices a permission given or withdrawn, or location switched off or on. */
export async function checkLocationAccess(): Promise<void> {
  if ((await locationAccess()) !== trackingStatus.getState().access) await followGps();
}

/** Must run as the bundle loads: the system may start the app with no screen, only to deliver fixes. */
export const listenForFixes = (): void =>
  onReadings(takeFixes, () => void quietly(checkLocationAccess()));
