import type { VolumeUnit } from './amounts';
import type { ClockTime } from './days';
import type { Jurisdiction } from './jurisdictions';

export type ReportFormat = 'csv' | 'pdf';

export interface Settings {
  homeBase: Jurisdiction | null;
  regularJurisdictions: Jurisdiction[];
  trackingPref: 'gps' | 'manual';
  receiptRequired: boolean;
  weeklyReminder: boolean;
  /** 0 is Sunday. */
  reminderDay: number;
  reminderTime: ClockTime;
  quarterEndReminder: boolean;
  quarterEndLeadDays: number;
  reportFormats: ReportFormat[];
  volumeUnit: VolumeUnit;
  carrierName: string;
  theme: 'system' | 'light' | 'dark';
  /** Guided Setup opens by itself only once, whether or not it is answered. */
  setupOffered: boolean;
  setupDone: boolean;
  /** Background location and GPS alerts are offered once, at the first Start. */
  trackingExtrasOffered: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  homeBase: null,
  regularJurisdictions: [],
  trackingPref: 'gps',
  receiptRequired: true,
  weeklyReminder: false,
  reminderDay: 0,
  reminderTime: '18:00',
  quarterEndReminder: false,
  quarterEndLeadDays: 7,
  reportFormats: ['csv', 'pdf'],
  volumeUnit: 'gal',
  carrierName: '',
  theme: 'system',
  setupOffered: false,
  setupDone: false,
  trackingExtrasOffered: false,
};

/** These shape the records themselves. Every other setting can be changed without Pro. */
export const PRO_SETTINGS: (keyof Settings)[] = [
  'homeBase',
  'regularJurisdictions',
  'trackingPref',
  'receiptRequired',
  'setupDone',
];

/** What pickers list first: the home base, then the regular ones. */
export const usualJurisdictions = ({
  homeBase,
  regularJurisdictions,
}: Settings): Jurisdiction[] => [
  ...new Set([...(homeBase ? [homeBase] : []), ...regularJurisdictions]),
];
