import { createItinerary, expandWeeklySeries } from './schedule';

const TRIP = { start: '2027-03-26T18:00', end: '2027-03-29T09:00' };

describe('createItinerary', () => {
  it('has four days for a trip from 26 to 29 March 2027, which includes a clock change', () => {
    const dates = createItinerary(TRIP, []).map((day) => day.date);

    expect(dates).toEqual(['2027-03-26', '2027-03-27', '2027-03-28', '2027-03-29']);
  });

  it('assigns texts by index and leaves the remaining days empty', () => {
    const titles = createItinerary(TRIP, [{ title: 'Check dive', notes: '' }]).map((day) => day.title);

    expect(titles).toEqual(['Check dive', '', '', '']);
  });
});

describe('expandWeeklySeries', () => {
  it('repeats an overnight schedule at the same times of day', () => {
    const schedules = expandWeeklySeries({ start: '2027-02-26T21:00', end: '2027-02-27T01:00' }, 2);

    expect(schedules).toEqual([
      { start: '2027-02-26T21:00', end: '2027-02-27T01:00' },
      { start: '2027-03-05T21:00', end: '2027-03-06T01:00' },
    ]);
  });
});
