import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import pLimit from 'p-limit';

import { onFocus, onReturn } from './foreground';
import {
  CURRENT_READING_WAIT_MS,
  requireAccess,
  type LocationAccess,
  type Reading,
  type ReadingListener,
  type TakeReadings,
} from './location.shared';
import { locationAccess } from './locationAccess';
import { createPacer, FIX_INTERVAL_MS, toReading } from './locationFixes';

export { askForBackgroundLocation, askForLocation } from './locationAccess';
export { locationAccess, type LocationAccess, type Reading };

export const TRACKS_IN_BACKGROUND: boolean = true;

/** The system stores this name, so changing it would end a trip that runs through an update. */
const TASK = 'quartermile-trip';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: FIX_INTERVAL_MS,
  // A parked truck must keep reporting, or a rest stop would look like lost GPS.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS: Location.LocationTaskOptions = {
  ...WATCH_OPTIONS,
  // Left to its default, iOS pauses at a long stop and doesn't resume.
  pausesUpdatesAutomatically: false,
  activityType: Location.ActivityType.AutomotiveNavigation,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Trip in progress',
    notificationBody: 'Quartermile is counting your miles.',
    killServiceOnDestroy: false,
  },
};

/** How many of the watch's fixes the task may miss before the watch takes over. */
const MISSES_ALLOWED = 3;

const inTurn = pLimit(1);
let listener: ReadingListener | null = null;
/** Null when no readings are wanted. */
let lastAccess: LocationAccess | null = null;
let watch: Location.LocationSubscription | null = null;
let pace = createPacer();
let heldBack: Location.LocationObject[] = [];
let misses = 0;

async function deliver(fixes: Location.LocationObject[]): Promise<void> {
  const readings = pace(fixes.map(toReading));
  if (readings.length > 0) await listener?.take(readings);
}

const reportTrouble = (): void => listener?.trouble();

// Android's task can fall silent with no error, so a watch stands by while the app is open. It
// holds its fixes back at first: one that overtook the task's backlog would make all of it stale.
function standBy(fix: Location.LocationObject): void {
  heldBack.push(fix);
  misses += 1;
  if (misses > MISSES_ALLOWED) deliver(heldBack.splice(0)).catch(reportTrouble);
}

function checkAccess(): void {
  if (!lastAccess) return;
  locationAccess().then((access) => {
    if (!lastAccess || access === lastAccess) return;
    lastAccess = access;
    reportTrouble();
  }, reportTrouble);
}

/** Call while the bundle first runs: a task that fires before it is defined gets unregistered. */
export function onReadings(take: TakeReadings, trouble: () => void): void {
  listener = { take, trouble };
  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (error) return trouble();
    heldBack = [];
    misses = 0;
    await deliver(data.locations);
  });
  // Neither system has an event for a changed permission.
  onReturn(checkAccess);
  onFocus(checkAccess);
}

async function startTask(): Promise<void> {
  misses = 0;
  try {
    // Renews a running task in place. Stopping it first would risk a start that Android refuses.
    await Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS);
  } catch (error) {
    if (!(await Location.hasStartedLocationUpdatesAsync(TASK))) misses = Infinity;
    throw error;
  }
}

async function renewWatch(): Promise<void> {
  const previous = watch;
  watch = await Location.watchPositionAsync(WATCH_OPTIONS, standBy, reportTrouble);
  previous?.remove();
}

/**
 * "While in use" gets the task too: both systems count a trip begun on screen as in use while its
 * notice shows. Only "always" lets them bring the app back after a kill.
 */
export function startReadings(access: LocationAccess): Promise<void> {
  return inTurn(async () => {
    lastAccess = access;
    // With location off, Android would drop the running request and still report success.
    requireAccess(access);
    try {
      await startTask();
    } finally {
      // The task is the source; its spare failing is no reason to call the trip untracked.
      await renewWatch().catch(() => {});
    }
  });
}

export function stopReadings(): Promise<void> {
  return inTurn(async () => {
    watch?.remove();
    watch = null;
    lastAccess = null;
    heldBack = [];
    pace = createPacer();
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
      await Location.stopLocationUpdatesAsync(TASK);
    }
  });
}

export function currentReading(): Promise<Reading | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), CURRENT_READING_WAIT_MS);
    Location.getCurrentPositionAsync({
      // iOS holds its answer until it reaches the accuracy asked for, so ask for 10 m and no more.
      accuracy: Location.Accuracy.High,
      // Android reads this as the greatest age of a cached fix.
      timeInterval: 0,
      mayShowUserSettingsDialog: false,
    })
      .then(toReading)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
