import { Linking, Platform } from 'react-native';

/** A page can't open its browser's settings. */
export const HAS_SYSTEM_SETTINGS: boolean = Platform.OS !== 'web';

export async function openSystemSettings(): Promise<void> {
  if (HAS_SYSTEM_SETTINGS) await Linking.openSettings();
}

/** The phone-wide location switch. iOS has no public link to it, so there it is the app's page. */
export async function openLocationSwitch(): Promise<void> {
  if (Platform.OS !== 'android') return openSystemSettings();
  await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
}
