import { formatBeaconTitle, formatJoiners, formatPlannedTime } from './beaconText';
import { createDateFormatters } from './dateFormatters';

const CURRENT_TIME = Date.parse('2027-03-12T10:00Z');
const formatters = createDateFormatters('en-GB', true, 'UTC');

it.each([
  ['2027-03-12T21:00Z', 'today at 23:00'],
  ['2027-03-12T22:30Z', 'tomorrow at 00:30'],
])('formats plannedAt=%s in the time zone of the Beacon', (plannedAt, expected) => {
  const beacon = { plannedAt: Date.parse(plannedAt), timeZone: 'Africa/Cairo' };

  expect(formatPlannedTime(formatters, beacon, CURRENT_TIME)).toBe(expected);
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

it.each([
  ['Amira', '2027-03-12T14:00Z', 'Amira is diving at 14:00'],
  [null, '2027-03-13T07:00Z', 'You’re diving tomorrow at 07:00'],
  ['Amira', '2027-03-11T18:00Z', 'Amira planned a dive yesterday at 18:00'],
])('formats the title for authorName=%s, plannedAt=%s', (authorName, plannedAt, expected) => {
  const beacon = { plannedAt: Date.parse(plannedAt), timeZone: 'UTC' };

  expect(formatBeaconTitle(formatters, beacon, authorName, CURRENT_TIME)).toBe(expected);
});
