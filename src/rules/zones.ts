import { IANAZone, Info, type Zone } from 'luxon';

/**
 * Luxon finds offsets with `formatToParts`. On iOS, Hermes only guesses at those parts, and one
 * extra word in Apple's pattern would make every offset NaN. Plain `format` is the system's own.
 */
class WallClockZone extends IANAZone {
  private readonly wallClock = new Intl.DateTimeFormat('en-US', {
    timeZone: this.name,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  offset(at: number): number {
    if (Number.isNaN(new Date(at).getTime())) return NaN;
    const shown = this.wallClock.format(at);
    const [month, day, year, hour, minute] = (shown.match(/\d+/g) ?? []).map(Number);
    // A phone may answer by its own clock style: 12 AM, or 24 for midnight.
    const hourOfDay = /[AP]M/.test(shown) ? (hour % 12) + (/PM/.test(shown) ? 12 : 0) : hour % 24;
    return Date.UTC(year, month - 1, day, hourOfDay, minute) / 60_000 - Math.floor(at / 60_000);
  }
}

const zones = new Map<string, Zone>();

export function zoneNamed(name: string): Zone {
  let zone = zones.get(name);
  if (!zone) {
    zone = Info.normalizeZone(name);
    if (zone.type === 'iana' && zone.isValid) zone = new WallClockZone(name);
    zones.set(name, zone);
  }
  return zone;
}
