import { getPresetDateRange } from './datePresets';

const TUESDAY = '2027-03-09';
const SUNDAY = '2027-03-14';

describe('getPresetDateRange', () => {
  it.each([
    ['today', TUESDAY, '2027-03-09', '2027-03-09'],
    ['this_weekend', TUESDAY, '2027-03-13', '2027-03-14'],
    ['this_weekend', SUNDAY, '2027-03-13', '2027-03-14'],
    ['this_week', TUESDAY, '2027-03-09', '2027-03-14'],
    ['this_week', SUNDAY, '2027-03-14', '2027-03-14'],
    ['next_week', SUNDAY, '2027-03-15', '2027-03-21'],
    ['next_30_days', TUESDAY, '2027-03-09', '2027-04-08'],
  ] as const)('resolves %s on %s to the range from %s to %s', (preset, today, firstDate, lastDate) => {
    expect(getPresetDateRange(preset, today)).toEqual({ firstDate, lastDate });
  });
});
