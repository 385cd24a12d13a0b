// The app without its screens, on a new pretend phone for each test.
import { readdirSync } from 'node:fs';

import { Settings } from 'luxon';

import { resetPhone, sqlite } from '../../dev/phone';

const sourcesIn = (folder) =>
  readdirSync(`${__dirname}/../../src/${folder}`, { recursive: true })
    .filter((file) => /(?<!\.test)\.ts$/.test(file))
    .map((file) => `${__dirname}/../../src/${folder}/${file}`);

// These hold no state that a kill would lose, so loading them again would only slow the tests.
for (const name of ['luxon', 'yup', 'fflate', 'sql.js', ...sourcesIn('rules')]) {
  const loaded = jest.requireActual(name);
  jest.doMock(name, () => loaded);
}

const MODULES = [
  ...sourcesIn('ledger'),
  ...sourcesIn('actions'),
  '@/services',
  '../../dev/services/pretendStore',
  '../../dev/services/setPro',
  '../../dev/drives/recordDrive',
  '../../dev/drives/replayDrive',
];

/** Every action and ledger query, by name. */
export const app = {};

/** Kills the app and loads it again as the system would for a background task: with no launch. */
export function restartApp() {
  const time = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(time);
  jest.resetModules();
  Object.assign(app, ...MODULES.map((name) => jest.requireActual(name)));
  app.listenForFixes();
}

export const setTime = (time) => jest.setSystemTime(new Date(time));
export const setZone = (zone) => void (Settings.defaultZone = zone);

export function newPhone() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'performance'] });
  setTime('2026-12-17T12:00:00-06:00');
  setZone('America/Chicago');
  resetPhone();
  restartApp();
}

beforeEach(newPhone);

/** Makes one statement fail, counting from 1 at the next. */
export function failStatement(number) {
  let count = 0;
  sqlite.beforeStatement = () => {
    if (++count === number) throw new Error('disk I/O error');
  };
}
