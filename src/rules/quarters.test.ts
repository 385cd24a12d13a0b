import { formatElapsed, formatSpan, formatTime, HOUR, MINUTE } from './days';
import {
  formatQuarterDays,
  nextQuarterStart,
  quarterDue,
  quarterOf,
  shiftQuarter,
} from './quarters';

test('a day belongs to its calendar quarter', () => {
  expect(['2026-03-31', '2026-04-01', '2026-09-30', '2026-12-31'].map(quarterOf)).toEqual([
    '2026-Q1',
    '2026-Q2',
    '2026-Q3',
    '2026-Q4',
  ]);
  expect([shiftQuarter('2026-Q4', 1), shiftQuarter('2026-Q1', -5)]).toEqual(['2027-Q1', '2024-Q4']);
  expect(formatQuarterDays('2026-Q2')).toBe('Apr 1 – Jun 30');
});

test.each([
  ['America/St_Johns', '2027-01-01T03:30:00Z'],
  ['America/Regina', '2027-01-01T06:00:00Z'],
  ['America/Los_Angeles', '2027-01-01T08:00:00Z'],
])('in %s, the quarter that began on summer time ends at %s', (zone, midnight) => {
  expect(nextQuarterStart(Date.parse('2026-10-02T12:00:00Z'), zone)).toBe(Date.parse(midnight));
});

test('a return is due only in the month after its quarter', () => {
  expect(
    ['2027-01-01', '2027-01-31', '2027-02-01', '2026-12-31', '2026-07-15'].map(quarterDue),
  ).toEqual(['2026-Q4', '2026-Q4', null, null, '2026-Q2']);
});

test('times read as a driver says them', () => {
  expect([38 * MINUTE, 61 * MINUTE, 50 * HOUR + MINUTE].map(formatSpan)).toEqual([
    '38 minutes',
    '1 hour 1 minute',
    '2 days 2 hours',
  ]);
  expect(formatElapsed(26 * HOUR + 5900)).toBe('26:00:05');
  expect(formatTime(Date.parse('2026-12-17T12:42:00Z'), 'America/Chicago')).toBe('6:42 AM');
});
