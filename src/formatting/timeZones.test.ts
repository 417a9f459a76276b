import timeZones from './timeZones.json';
import { moment } from './zonedMoment';

const allZones = require('moment-timezone/data/packed/latest.json');

test('the shipped rules are those of the installed moment-timezone', () => {
  expect(timeZones.version).toBe(allZones.version);
});

test('the shipped rules have every zone and alias', () => {
  expect(moment.tz.names()).toHaveLength(
    allZones.zones.length + allZones.links.length,
  );
});

test('the shipped rules have daylight saving time decades ahead', () => {
  expect(
    moment.tz('2070-07-01T12:00:00Z', 'Europe/London').format('HH:mm'),
  ).toBe('13:00');
});
