import * as Location from 'expo-location';

import type { LocationAccess } from './location.shared';

export async function locationAccess(): Promise<LocationAccess> {
  // First, because iOS reports every app as denied while Location Services is off.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, status, ios, android } = await Location.getForegroundPermissionsAsync();
  if (!granted) return status === 'undetermined' ? 'unasked' : 'denied';
  if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'whileInUse';
}

/** Worth calling when denied too: Android reports a lapsed "Only this time" as a refusal. */
export async function askForLocation(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();
  return locationAccess();
}

export async function askForBackgroundLocation(): Promise<LocationAccess> {
  // Both systems offer "always" only as a step up from "while in use".
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (granted) await Location.requestBackgroundPermissionsAsync();
  return locationAccess();
}
