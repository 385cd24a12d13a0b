export type NotificationAccess = 'granted' | 'denied' | 'unasked';

export interface Notice {
  /** A notice replaces the one before it of the same id. */
  id: string;
  channel: 'tracking' | 'reminders';
  title: string;
  body: string;
  opens: 'Dashboard' | 'LiveTrip';
  /** Once, or weekly in the phone's time zone with Sunday as weekday 0. */
  when: { at: number } | { weekday: number; hour: number; minute: number };
}

export type OpenedListener = (opens: Notice['opens']) => void;
