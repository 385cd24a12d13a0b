import { create } from 'zustand';

import { today } from '@/actions/today';
import type { Day } from '@/rules/days';
import { quarterOf, type Quarter } from '@/rules/quarters';

interface Filters {
  quarter: Quarter;
  /** Null for all trucks. */
  truckId: string | null;
}

/** What the tabs show. They share it, so that a figure on one leads to its list on another. */
export const useFilters = create<Filters>(() => ({ quarter: quarterOf(today()), truckId: null }));

export const useToday = create<Day>(() => today());

export const showQuarter = (quarter: Quarter): void => useFilters.setState({ quarter });
export const showTruck = (truckId: string | null): void => useFilters.setState({ truckId });

/** Moves the filters so that a record that was just saved is in sight. */
export function showRecord(day: Day, truckId: string): void {
  useFilters.setState((shown) => ({ quarter: quarterOf(day), truckId: shown.truckId && truckId }));
}

/** Tabs that were showing the current quarter follow it into the next. */
export function followCalendar(): void {
  const [before, now] = [useToday.getState(), today()];
  if (before === now) return;
  useToday.setState(now, true);
  if (useFilters.getState().quarter === quarterOf(before)) showQuarter(quarterOf(now));
}
