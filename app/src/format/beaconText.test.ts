import { formatJoiners, formatPlannedTime } from './beaconText';
import { createDateFormatters } from './dateFormatters';

it.each([
  ['2027-03-12T21:00Z', 'today at 23:00'],
  ['2027-03-12T22:30Z', 'tomorrow at 00:30'],
])('formats plannedAt=%s in the time zone of the Beacon', (plannedAt, expected) => {
  const beacon = { plannedAt: Date.parse(plannedAt), timeZone: 'Africa/Cairo' };

  expect(
    formatPlannedTime(createDateFormatters('en-GB', true), beacon, Date.parse('2027-03-12T10:00Z')),
  ).toBe(expected);
});

it.each([
  [true, [], 1, 'You are in'],
  [false, ['Jonas'], 1, 'Jonas is in'],
  [true, ['Jonas'], 2, 'You and Jonas are in'],
  [true, ['Jonas', 'Sofia'], 3, 'You, Jonas and 1 other are in'],
  [false, ['Jonas', 'Sofia', 'Ken'], 7, 'Jonas, Sofia and 5 others are in'],
])('formats includesViewer=%p, joinerNames=%j, joinerCount=%d', (includesViewer, names, count, expected) => {
  expect(formatJoiners(includesViewer, names, count)).toBe(expected);
});
