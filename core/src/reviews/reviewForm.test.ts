import { getDiveDate } from '../time/calendarDate';
import { DAY_MS, HOUR_MS } from '../time/durations';
import { createReviewFormSchema } from './reviewForm';

const TODAY = Date.parse('2027-03-10');
const VALUES = {
  rating: 4,
  difficulty: 2,
  visibility: '',
  text: 'Calm water and two turtles.',
  diveDate: TODAY,
};

function parseValues(changes: object, units: 'metric' | 'imperial' = 'metric') {
  return createReviewFormSchema(units, TODAY).safeParse({ ...VALUES, ...changes });
}

it.each([
  ['', 'metric', null],
  ['0', 'metric', 0],
  ['18,5', 'metric', 18.5],
  ['100', 'imperial', 30.48],
] as const)('parses visibility "%s" in %s units as %s m', (visibility, units, expected) => {
  expect(parseValues({ visibility }, units).data?.visibilityM).toBe(expected);
});

it('drops the time of day that a date picker adds', () => {
  expect(parseValues({ diveDate: TODAY + 15 * HOUR_MS }).data?.diveDate).toBe(TODAY);
});

it.each([
  [{ rating: null }, 'Choose from 1 to 5 stars'],
  [{ difficulty: 6 }, 'Choose how hard the dive was'],
  [{ visibility: '101' }, 'Enter a visibility from 0 to 100 m'],
  [{ text: `Good.${' '.repeat(20)}` }, 'Enter at least 20 characters'],
  [{ diveDate: TODAY + DAY_MS }, 'Choose today or an earlier date'],
])('rejects %j', (changes, expectedMessage) => {
  expect(parseValues(changes).error?.issues).toMatchObject([
    { path: Object.keys(changes), message: expectedMessage },
  ]);
});

it('dates a dive by the local calendar', () => {
  expect(getDiveDate(Date.parse('2027-03-09T20:00Z'), 'Pacific/Auckland')).toBe(TODAY);
});
