// Each permission is explained before the system asks for it.
import { changeSettings } from '@/actions/settings';
import { canCountMiles, checkLocationAccess } from '@/actions/tracking/followGps';
import { explainPermission, toast } from '@/components';
import {
  askForBackgroundLocation,
  askForLocation,
  locationAccess,
  TRACKS_IN_BACKGROUND,
  type LocationAccess,
} from '@/lib/location';
import { askForNotifications, notificationAccess } from '@/lib/notifications';
import { useSettings } from '@/state/settings';

async function offerExtras(access: LocationAccess): Promise<void> {
  const wantsBackground =
    access === 'whileInUse' &&
    (await explainPermission(
      'Keep counting all day',
      'Allow location all the time, so that a trip keeps counting miles when the app is closed or not in use. Location is read only between Start and Stop.',
    ));
  if (wantsBackground) await askForBackgroundLocation();

  const wantsAlerts =
    (await notificationAccess()) === 'unasked' &&
    (await explainPermission(
      'Know if GPS stops',
      'Allow notifications, so that Quartermile can tell you if miles stop being counted.',
    ));
  if (wantsAlerts) await askForNotifications();

  await changeSettings({ trackingExtrasOffered: true });
}

/** True when miles can be counted. */
export async function askForTrackingPermissions(): Promise<boolean> {
  let access = await locationAccess();
  if (access === 'unasked') {
    const body =
      'Quartermile uses your precise location during a trip to count miles by state and province. It stays on this phone.';
    if (!(await explainPermission('Count miles with GPS', body))) return false;
  }
  if (access === 'unasked' || access === 'denied') access = await askForLocation();
  await checkLocationAccess();

  if (!canCountMiles(access)) toast('A GPS trip needs your precise location.');
  else if (TRACKS_IN_BACKGROUND && !useSettings.getState().trackingExtrasOffered)
    await offerExtras(access);
  return canCountMiles(access);
}
