import { expect, it } from 'vitest';

import { atVenue } from './venue-time';

it.each([
  ['2027-10-31T00:59:00Z', 'Europe/Amsterdam', '2027-10-31T02:59:00'],
  ['2027-10-31T01:00:00Z', 'Europe/Amsterdam', '2027-10-31T02:00:00'],
  ['2027-01-01T02:00:00Z', 'America/St_Johns', '2026-12-31T22:30:00'],
  ['2027-01-01T20:00:00Z', 'Asia/Kathmandu', '2027-01-02T01:45:00'],
  ['2027-01-01T20:00:00Z', 'Europe/London', '2027-01-01T20:00:00'],
])('shows %s in %s as %s', (moment, timeZone, wallClock) => {
  expect(atVenue(moment, timeZone)).toBe(wallClock);
});
