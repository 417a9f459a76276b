import { mockLanguageTag, mockUnitedStatesLocale } from '@test/locale';

import {
  formatDistance,
  formatDuration,
  formatHours,
  formatMoney,
  formatRate,
  getCurrencySymbol,
  parseCents,
} from './quantities';

afterEach(() => jest.restoreAllMocks());

test('a rate shows the currency and two decimals', () => {
  expect(formatRate(1550, 'GBP')).toBe('£15.50/h');
});

test('money uses the separators and symbol position of the phone’s locale', () => {
  mockLanguageTag('de-DE');

  expect(formatMoney(123450, 'EUR')).toBe('1.234,50\u00a0€');
});

test('the currency symbol has no digits or separators', () => {
  expect(getCurrencySymbol('EUR')).toBe('€');
});

test('payable hours keep two decimals', () => {
  expect(formatHours(7.5)).toBe('7.50 h');
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [204, '3 h 24 min'],
])('%d minutes are %p', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});

test.each([
  [999.4, '999 m'],
  [999.5, '1.0 km'],
  [2000, '2.0 km'],
])('%d metres are %p', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  [40, '131 ft'],
  [2000, '1.2 mi'],
])('%d metres are %p on a US phone', (distanceM, expected) => {
  mockUnitedStatesLocale();

  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  ['15', 1500],
  ['15.5', 1550],
  ['15,50', 1550],
  [' 19.99 ', 1999],
  ['15.505', null],
  ['-1', null],
  ['1e3', null],
  ['', null],
])('the amount %p is %p cents', (text, expected) => {
  expect(parseCents(text)).toBe(expected);
});
