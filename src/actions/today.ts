import { now, timeZone } from '@/lib/clock';
import { dayAt, type Day } from '@/rules/days';

export const today = (zone: string = timeZone()): Day => dayAt(now(), zone);
