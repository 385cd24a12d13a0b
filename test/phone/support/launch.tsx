// The whole app, from index.js, on a new pretend phone for each test. Any warning fails the test.
import { format } from 'node:util';

import { act, render, screen } from '@testing-library/react-native';
import { Settings } from 'luxon';

import { replaceDatabaseFile, resetPhone, system } from '../../../dev/phone';
import { Platform } from './libraries';

let Root;
jest.doMock('expo', () => ({ registerRootComponent: (root) => (Root = root) }));

/** A module of the running app. */
export const load = (name) => jest.requireActual(name);

/** Starts a new process with no screen, as the system does to deliver fixes. */
export function startInBackground() {
  const time = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(time);
  jest.resetModules();
  load('../../../index');
}

/** Does something to the phone, then lets queries, effects and animations finish. */
export async function settle(event = () => {}) {
  await act(async () => void (await event()));
  // React holds its renders until each `act` ends, and a render can start the next piece of work.
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(250));
}

export async function openApp() {
  render(<Root />);
  await settle();
}

export async function killApp() {
  await screen.unmountAsync();
  startInBackground();
}

let warnings;

/** For a test that expects some. */
export const takeWarnings = () => warnings.splice(0);

beforeEach(async () => {
  warnings = [];
  // NativeWind's warnings go to the log.
  for (const level of ['log', 'warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => warnings.push(format(...words)));
  }
  jest.useFakeTimers({
    now: new Date('2026-12-17T12:00:00-06:00'),
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  Settings.defaultZone = 'America/Chicago';
  resetPhone();
  system.os = Platform.OS;
  await replaceDatabaseFile();
  startInBackground();
});

afterEach(() => expect(warnings).toEqual([]));
