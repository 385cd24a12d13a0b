export interface Reading {
  /** Whole milliseconds since 1970. */
  at: number;
  lat: number;
  lon: number;
  accuracyM: number | null;
  speedMps: number | null;
}

export type LocationAccess = 'always' | 'whileInUse' | 'approximate' | 'denied' | 'off' | 'unasked';

export type TakeReadings = (readings: Reading[]) => Promise<void>;

export interface ReadingListener {
  take: TakeReadings;
  trouble: () => void;
}

export const CURRENT_READING_WAIT_MS = 4000;

export function requireAccess(access: LocationAccess): void {
  if (access === 'denied' || access === 'off' || access === 'unasked') {
    throw new Error(`Location is not available: ${access}.`);
  }
}
