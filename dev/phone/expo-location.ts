import type { LocationObject, LocationOptions, LocationTaskOptions } from 'expo-location';

import type { LocationAccess, Reading } from '@/lib/location.shared';

import { tasks, type TaskBody } from './expo-task-manager';
import { system } from './react-native';
import { lasting, untilKilled } from './state';

export const Accuracy = { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };
export const ActivityType = { Other: 1, AutomotiveNavigation: 2 };

interface Watch {
  onFix: (fix: LocationObject) => void;
  onError?: (reason: string) => void;
}

export const watches = untilKilled('watches', () => ({ running: new Set<Watch>() }));

export const gps = lasting('gps', () => ({
  access: 'always' as LocationAccess,
  /** The most that the driver allows when the system asks. */
  answer: 'always' as 'always' | 'whileInUse' | 'approximate' | 'denied',
  prompts: [] as ('foreground' | 'background')[],
  /** What a one-off request gets. With null it fails at once; with "silent" it never answers. */
  current: null as Reading | null | 'silent',
  currentOptions: null as LocationOptions | null,
  /** The background task, which stays registered when the app is killed. */
  task: null as { name: string; options: LocationTaskOptions } | null,
  calls: [] as ('start' | 'stop')[],

  /** Hands a batch to the background task and waits for it; with no task, to the watches. */
  async deliver(readings: Reading[]): Promise<void> {
    if (this.task) await runTask({ data: { locations: readings.map(toFix) }, error: null });
    else this.deliverToWatches(readings);
  },

  deliverToWatches(readings: Reading[]): void {
    if (system.appState === 'background') return;
    for (const fix of readings.map(toFix)) watches.running.forEach(({ onFix }) => onFix(fix));
  },

  /** As iOS does when location is withdrawn: tells the task, and ends each watch. */
  async fail(): Promise<void> {
    const message = 'The operation couldn’t be completed. (kCLErrorDomain error 1.)';
    const ended = [...watches.running];
    watches.reset();
    ended.forEach(({ onError }) => onError?.(message));
    await runTask({ data: null, error: { code: 1, message } });
  },
}));

async function runTask(body: TaskBody): Promise<void> {
  const executor = gps.task && tasks.defined.get(gps.task.name);
  if (executor) await executor(body);
  else gps.task = null;
}

function toFix({ at, lat, lon, accuracyM, speedMps }: Reading): LocationObject {
  const unknown = system.os === 'ios' ? -1 : 0;
  return {
    timestamp: at,
    coords: {
      latitude: lat,
      longitude: lon,
      accuracy: accuracyM ?? unknown,
      speed: speedMps ?? unknown,
      heading: speedMps === null ? unknown : 90,
      altitude: 0,
      altitudeAccuracy: unknown,
    },
  };
}

const isAllowed = (): boolean => ['always', 'whileInUse', 'approximate'].includes(gps.access);

function requirePermission(): void {
  if (!isAllowed()) throw new Error('Not authorized to use location services');
}

function permission(granted: boolean): object {
  const refusal = gps.access === 'unasked' ? 'undetermined' : 'denied';
  return { granted, status: granted ? 'granted' : refusal, canAskAgain: gps.access !== 'denied' };
}

export const hasServicesEnabledAsync = async (): Promise<boolean> => gps.access !== 'off';

export async function getForegroundPermissionsAsync(): Promise<object> {
  const rough = gps.access === 'approximate';
  const details = {
    ios: { accuracy: rough ? 'reduced' : 'full' },
    android: { accuracy: rough ? 'coarse' : 'fine' },
  };
  return { ...permission(isAllowed()), [system.os]: details[system.os] };
}

export const getBackgroundPermissionsAsync = async (): Promise<object> =>
  permission(gps.access === 'always');

export function requestForegroundPermissionsAsync(): Promise<object> {
  if (gps.access === 'unasked') {
    gps.prompts.push('foreground');
    gps.access = gps.answer === 'always' ? 'whileInUse' : gps.answer;
  }
  return getForegroundPermissionsAsync();
}

export function requestBackgroundPermissionsAsync(): Promise<object> {
  if (gps.access !== 'always') gps.prompts.push('background');
  if (gps.access === 'whileInUse' && gps.answer === 'always') gps.access = 'always';
  return getBackgroundPermissionsAsync();
}

export async function getCurrentPositionAsync(options: LocationOptions): Promise<LocationObject> {
  gps.currentOptions = options;
  requirePermission();
  if (gps.current === 'silent') return new Promise(() => {});
  if (!gps.current) throw new Error('Current location is unavailable');
  return toFix(gps.current);
}

export async function watchPositionAsync(
  _options: LocationOptions,
  onFix: Watch['onFix'],
  onError?: Watch['onError'],
): Promise<{ remove(): void }> {
  requirePermission();
  const watch = { onFix, onError };
  watches.running.add(watch);
  return { remove: () => void watches.running.delete(watch) };
}

export async function startLocationUpdatesAsync(
  name: string,
  options: LocationTaskOptions,
): Promise<void> {
  requirePermission();
  if (system.os === 'android' && options.foregroundService && system.appState !== 'active') {
    throw new Error(
      'Foreground service cannot be started when the application is in the background',
    );
  }
  gps.calls.push('start');
  gps.task = { name, options };
}

export const hasStartedLocationUpdatesAsync = async (name: string): Promise<boolean> =>
  gps.task?.name === name;

export async function stopLocationUpdatesAsync(name: string): Promise<void> {
  if (gps.task?.name !== name) throw new Error(`Task '${name}' not found`);
  gps.calls.push('stop');
  gps.task = null;
}
