// A pretend phone for Node. Each `expo-*` file here stands in for the native module of its name.
import { camera } from './camera';
import { disk } from './disk';
import { haptics } from './expo-haptics';
import { photos } from './expo-image-manipulator';
import { gps, watches } from './expo-location';
import { notifications } from './expo-notifications';
import { printer } from './expo-print';
import { shareSheet } from './expo-sharing';
import { sqlite } from './expo-sqlite';
import { pickers } from './pickers';
import { system } from './react-native';

export { CACHE, DOCUMENTS } from './disk';
export { replaceDatabaseFile } from './expo-sqlite';
export {
  camera,
  disk,
  gps,
  haptics,
  notifications,
  photos,
  pickers,
  printer,
  shareSheet,
  sqlite,
  system,
  watches,
};

/** A new Android phone with the app on screen, everything allowed, no files and no GPS fix. */
export function resetPhone(): void {
  sqlite.file?.close();
  const parts = [
    camera,
    disk,
    gps,
    haptics,
    notifications,
    photos,
    pickers,
    printer,
    shareSheet,
    sqlite,
    system,
    watches,
  ];
  parts.forEach((part) => part.reset());
}
