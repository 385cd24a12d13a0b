import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

import type { Reading } from './location.shared';

export const FIX_INTERVAL_MS = 5000;

/** A little under the interval, so that a fix a few milliseconds early still counts. */
const LEAST_SPACING_MS = FIX_INTERVAL_MS - 500;

export function toReading({ coords, timestamp }: LocationObject): Reading {
  const { latitude, longitude, accuracy, speed, heading } = coords;
  // For "unknown" iOS reports -1 and Android 0. Android's 0 is a real speed if a heading came too.
  const noSpeed = speed === null || speed < 0 || (Platform.OS === 'android' && !speed && !heading);
  return {
    at: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    speedMps: noSpeed ? null : speed,
  };
}

/** iOS ignores `timeInterval` and reports every second, so its fixes are thinned here. */
export function createPacer(): (readings: Reading[]) => Reading[] {
  let lastAt = -Infinity;
  return (readings) => {
    if (Platform.OS !== 'ios') return readings;
    return [...readings]
      .sort((a, b) => a.at - b.at)
      .filter(({ at }) => {
        // In either direction, so that one fix dated in the future can't shut out the rest.
        if (Math.abs(at - lastAt) < LEAST_SPACING_MS) return false;
        lastAt = at;
        return true;
      });
  };
}
