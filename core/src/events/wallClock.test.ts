import { countMidnights, getWallClock, shiftWallClock } from './wallClock';

describe('getWallClock', () => {
  it('returns 8 January in Fiji while it is 7 January in London', () => {
    const time = Date.parse('2027-01-07T20:00Z');

    expect(getWallClock(time, 'Pacific/Fiji')).toBe('2027-01-08T08:00');
    expect(getWallClock(time, 'Europe/London')).toBe('2027-01-07T20:00');
  });

  it('returns midnight as 00:00', () => {
    expect(getWallClock(Date.parse('2027-06-30T23:00Z'), 'Europe/London')).toBe('2027-07-01T00:00');
  });
});

describe('shiftWallClock', () => {
  it('keeps the time of day', () => {
    expect(shiftWallClock('2027-12-28T19:00', 7)).toBe('2028-01-04T19:00');
  });

  it('counts a leap day', () => {
    expect(shiftWallClock('2028-03-01T09:00', -1)).toBe('2028-02-29T09:00');
  });
});

describe('countMidnights', () => {
  it('counts midnights and not 24-hour periods', () => {
    expect(countMidnights('2027-03-09T23:30', '2027-03-10T00:30')).toBe(1);
  });
});
