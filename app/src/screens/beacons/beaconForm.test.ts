import { getSuggestedTimes } from './beaconForm';

it.each([
  ['2027-03-12T10:20Z', '2027-03-12T11:00Z', '2027-03-13T10:00Z'],
  ['2027-03-12T10:50Z', '2027-03-12T12:00Z', '2027-03-13T10:00Z'],
  ['2027-03-12T23:30Z', '2027-03-13T07:00Z', '2027-03-13T21:00Z'],
])('at %s, suggests times from %s to %s', (currentTime, expectedFirst, expectedLast) => {
  const times = getSuggestedTimes(Date.parse(currentTime));

  expect([times[0], times.at(-1)]).toEqual([Date.parse(expectedFirst), Date.parse(expectedLast)]);
});
