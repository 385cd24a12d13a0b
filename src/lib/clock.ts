import { FixedOffsetZone, Info, Settings, type Zone } from 'luxon';

// Read through Luxon, so that the app and its date library share one clock.
export const now = (): number => Settings.now();

const ZONE_KEPT_MS = 10_000;

let known: { source: Zone; name: string; at: number } | null = null;

function nameOf(zone: Zone): string {
  const { name } = zone;
  // Android can report a zone, such as "GMT-06:00", that Hermes then refuses.
  return Info.normalizeZone(name).isValid
    ? name
    : FixedOffsetZone.instance(zone.offset(now())).name;
}

/** Forms ask at each keystroke, and each look builds a native formatter, so it is kept a moment. */
export function timeZone(): string {
  const source = Settings.defaultZone;
  if (known?.source !== source || Math.abs(now() - known.at) > ZONE_KEPT_MS) {
    known = { source, name: nameOf(source), at: now() };
  }
  return known.name;
}
