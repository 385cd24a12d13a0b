import { Settings } from 'luxon';

// Read through Luxon, so that the app and its date library share one clock.
export const now = (): number => Settings.now();

export const timeZone = (): string => Settings.defaultZone.name;
