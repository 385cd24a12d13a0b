// expo-location's web watch drops errors, never asks for high accuracy, and cancels itself once
// the browser's watch ids differ from its own. So this calls the browser directly.
import { now } from './clock';
import {
  CURRENT_READING_WAIT_MS,
  requireAccess,
  type LocationAccess,
  type Reading,
  type ReadingListener,
  type TakeReadings,
} from './location.shared';

export type { LocationAccess, Reading };

export const TRACKS_IN_BACKGROUND: boolean = false;

let listener: ReadingListener | null = null;
let watchId: number | null = null;
let permission: Promise<PermissionStatus> | null = null;
/** Safari and Firefox go on reporting "prompt" after an answer that holds for one visit. */
let lastAnswer: LocationAccess = 'unasked';

const isSupported = (): boolean => window.isSecureContext && 'geolocation' in navigator;

const toReading = ({ coords }: GeolocationPosition): Reading => ({
  at: Math.round(now()),
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy,
  speedMps: coords.speed,
});

async function watchPermission(): Promise<PermissionStatus> {
  const status = await navigator.permissions.query({ name: 'geolocation' });
  status.onchange = () => {
    lastAnswer = 'unasked';
    listener?.trouble();
  };
  return status;
}

export async function locationAccess(): Promise<LocationAccess> {
  if (!isSupported()) return 'off';
  const { state } = await (permission ??= watchPermission());
  if (state === 'prompt') return lastAnswer;
  return state === 'granted' ? 'whileInUse' : 'denied';
}

const locate = (): Promise<GeolocationPosition> =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: CURRENT_READING_WAIT_MS,
    }),
  );

export async function askForLocation(): Promise<LocationAccess> {
  const access = await locationAccess();
  if (access === 'whileInUse' || access === 'off') return access;
  lastAnswer = await locate().then<LocationAccess, LocationAccess>(
    () => 'whileInUse',
    (error: GeolocationPositionError) =>
      error.code === error.PERMISSION_DENIED ? 'denied' : 'whileInUse',
  );
  return lastAnswer;
}

export const askForBackgroundLocation = locationAccess;

export function onReadings(take: TakeReadings, trouble: () => void): void {
  listener = { take, trouble };
}

function startWatch(): void {
  watchId = navigator.geolocation.watchPosition(
    (position) => listener?.take([toReading(position)]).catch(listener.trouble),
    // The watch outlives any other error, and a restart would only raise that error again.
    (error) => {
      if (error.code !== error.PERMISSION_DENIED || lastAnswer === 'denied') return;
      lastAnswer = 'denied';
      listener?.trouble();
    },
    { enableHighAccuracy: true },
  );
}

function stopWatch(): void {
  if (watchId !== null) navigator.geolocation.clearWatch(watchId);
  watchId = null;
}

export async function startReadings(access: LocationAccess): Promise<void> {
  requireAccess(access);
  stopWatch();
  startWatch();
}

export async function stopReadings(): Promise<void> {
  stopWatch();
}

export async function currentReading(): Promise<Reading | null> {
  try {
    if ((await locationAccess()) !== 'whileInUse') return null;
    // Beside a running watch, Chromium answers only when the position next changes.
    const wasWatching = watchId !== null;
    stopWatch();
    const position = locate();
    if (wasWatching) startWatch();
    return toReading(await position);
  } catch {
    return null;
  }
}
