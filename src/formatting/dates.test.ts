import { mockUnitedStatesLocale } from '@test/locale';

import { getMonthWeeks, getWeekStart, toTimestamp } from './calendar';
import {
  formatDate,
  formatDateRange,
  formatRelativeDate,
  formatWeek,
} from './dates';

const TODAY = '2027-01-14';

afterEach(() => jest.restoreAllMocks());

test('a British phone puts the day first', () => {
  expect(formatDate(TODAY)).toBe('Thu 14 Jan');
});

test('a US phone puts the month first', () => {
  mockUnitedStatesLocale();

  expect(formatDate(TODAY)).toBe('Thu, Jan 14');
});

test('Sunday ends the week on a British phone', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test('Sunday starts the week on a US phone', () => {
  mockUnitedStatesLocale();

  expect(getWeekStart('2027-01-17')).toBe('2027-01-17');
});

test.each([
  ['2027-01-04', '2027-01-10', '4 – 10 Jan'],
  ['2026-12-28', '2027-01-03', '28 Dec – 3 Jan'],
  ['2027-01-04', '2027-01-04', '4 Jan'],
])('the range %s to %s is %p', (from, to, expected) => {
  expect(formatDateRange(from, to)).toBe(expected);
});

test.each([
  ['2027-01-13', 'Yesterday'],
  ['2027-01-14', 'Today'],
  ['2027-01-15', 'Tomorrow'],
  ['2027-01-16', 'Sat 16 Jan'],
])('%s is %p', (date, expected) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-10', 'Last week'],
  ['2027-01-17', 'This week'],
  ['2027-01-18', 'Next week'],
  ['2027-01-25', '25 – 31 Jan'],
])('the week of %s is %p', (date, expected) => {
  expect(formatWeek(date, TODAY)).toBe(expected);
});

test.each([
  ['2027-02-10', 4],
  ['2027-01-10', 5],
  ['2027-05-10', 6],
])('the month of %s spans %d weeks', (date, weekCount) => {
  expect(getMonthWeeks(date)).toHaveLength(weekCount);
});

test('a wall-clock time converts in the given zone', () => {
  expect(toTimestamp('2027-03-14', '03:00', 'America/New_York')).toBe(
    '2027-03-14T07:00:00.000Z',
  );
});

test('a time that a clock change skips has no timestamp', () => {
  expect(toTimestamp('2027-03-14', '02:30', 'America/New_York')).toBeNull();
});
