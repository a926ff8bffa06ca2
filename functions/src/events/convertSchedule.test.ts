import { expandWeeklySeries, getSchedule } from '@reefcall/core/events/schedule';
import { formatAsUtc, shiftWallClock } from '@reefcall/core/events/wallClock';
import { addCalendarDays } from '@reefcall/core/time/calendarDate';
import { MINUTE_MS } from '@reefcall/core/time/durations';
import fc from 'fast-check';

import { convertSchedule } from './convertSchedule';

const PROPERTY_OPTIONS = { seed: 20270328, numRuns: 300 };
const TIME_ZONES = [
  'Europe/London',
  'Africa/Cairo',
  'America/Santiago',
  'America/Los_Angeles',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

function convertStart(start: string, timeZone: string) {
  const { startAt } = convertSchedule({ start, end: shiftWallClock(start, 1) }, timeZone);
  return `${formatAsUtc(startAt)}Z`;
}

describe('convertSchedule', () => {
  it.each([
    ['2027-03-23T19:00', 'Europe/London', '2027-03-23T19:00Z'],
    ['2027-03-30T19:00', 'Europe/London', '2027-03-30T18:00Z'],
    ['2027-05-10T08:00', 'Africa/Cairo', '2027-05-10T05:00Z'],
    ['2027-01-08T08:00', 'Pacific/Fiji', '2027-01-07T20:00Z'],
  ])('converts %s in %s to %s', (start, timeZone, expectedInstant) => {
    expect(convertStart(start, timeZone)).toBe(expectedInstant);
  });

  it('converts a repeated time to its first instant', () => {
    expect(convertStart('2027-10-31T01:30', 'Europe/London')).toBe('2027-10-31T00:30Z');
  });

  it('moves a skipped time forward by the gap', () => {
    expect(convertStart('2027-03-28T01:30', 'Europe/London')).toBe('2027-03-28T01:30Z');
  });

  it('keeps the duration when a skipped start would move past the end', () => {
    const { startAt, endAt } = convertSchedule(
      { start: '2027-03-28T01:30', end: '2027-03-28T02:15' },
      'Europe/London',
    );

    expect(endAt - startAt).toBe(45 * MINUTE_MS);
  });

  it('keeps the wall-clock times of every occurrence of a weekly series', () => {
    const property = fc.property(
      fc.constantFrom(...TIME_ZONES),
      fc.integer({ min: 0, max: 730 }),
      fc.integer({ min: 4, max: 22 }),
      (timeZone, dayIndex, hour) => {
        const date = addCalendarDays('2027-01-01', dayIndex);
        const firstSchedule = { start: `${date}T${String(hour).padStart(2, '0')}:15`, end: `${date}T23:45` };
        const schedules = expandWeeklySeries(firstSchedule, 12);

        const roundTrips = schedules.map((schedule) =>
          getSchedule({ ...convertSchedule(schedule, timeZone), timeZone }),
        );

        expect(roundTrips).toEqual(schedules);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
