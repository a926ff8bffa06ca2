import type { DiveEvent } from '@reefcall/core/events/event';

import { createDateFormatters } from '../../../format/dateFormatters';
import { addDateHeadings } from './dateHeadings';

const TUESDAY_NOON = Date.parse('2027-03-09T12:00Z');

function getHeadings(starts: [instant: string, timeZone?: string][]) {
  const events = starts.map(
    ([instant, timeZone = 'UTC']) => ({ startAt: Date.parse(instant), timeZone }) as DiveEvent,
  );
  return addDateHeadings(events, TUESDAY_NOON, createDateFormatters('en-GB', true, 'UTC')).map(
    (item) => item.heading,
  );
}

describe('addDateHeadings', () => {
  it.each([
    ['2027-03-08T09:00Z', 'Under way'],
    ['2027-03-14T23:00Z', 'This week'],
    ['2027-03-15T00:00Z', 'Next week'],
    ['2027-03-22T09:00Z', 'Later this month'],
    ['2028-03-01T09:00Z', 'March 2028'],
  ])('puts a start at %s under "%s"', (instant, expectedHeading) => {
    expect(getHeadings([[instant]])).toEqual([expectedHeading]);
  });

  it('gives a heading to the first event of a period only', () => {
    expect(getHeadings([['2027-03-10T09:00Z'], ['2027-03-11T09:00Z']])).toEqual(['This week', null]);
  });

  it('repeats no heading when Sunday in London starts after Monday in Fiji', () => {
    const headings = getHeadings([
      ['2027-03-14T09:00Z'],
      ['2027-03-14T20:00Z', 'Pacific/Fiji'],
      ['2027-03-14T21:00Z'],
    ]);

    expect(headings).toEqual(['This week', 'Next week', null]);
  });
});
