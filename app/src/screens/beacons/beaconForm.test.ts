import { getSuggestedTimes } from './beaconForm';

it.each([
  ['UTC', '2027-03-12T10:20Z', '2027-03-12T11:00Z', '2027-03-13T10:00Z'],
  ['UTC', '2027-03-12T10:50Z', '2027-03-12T12:00Z', '2027-03-13T10:00Z'],
  ['UTC', '2027-03-12T23:30Z', '2027-03-13T07:00Z', '2027-03-13T21:00Z'],
  ['Asia/Kolkata', '2027-03-12T23:30Z', '2027-03-13T07:00+05:30', '2027-03-13T21:00+05:30'],
])('in %s at %s, suggests times from %s to %s', (timeZone, currentTime, expectedFirst, expectedLast) => {
  const times = getSuggestedTimes(Date.parse(currentTime), timeZone);

  expect([times[0], times.at(-1)]).toEqual([Date.parse(expectedFirst), Date.parse(expectedLast)]);
});
