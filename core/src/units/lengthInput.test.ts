import { createLengthSchema, createOptionalLengthSchema, formatLengthInput } from './lengthInput';

const METRIC_DEPTH = { quantityName: 'depth', rangeM: { min: 1, max: 200 }, units: 'metric' } as const;
const IMPERIAL_DEPTH = { ...METRIC_DEPTH, units: 'imperial' } as const;

it.each(['18,5', '18.5', ' 18.5 '])('parses %j as 18.5 m', (text) => {
  expect(createLengthSchema(METRIC_DEPTH).parse(text)).toBe(18.5);
});

it.each(['', '0', '201', 'deep', '1.2.3', '1e2'])('rejects %j and names the range', (text) => {
  expect(createLengthSchema(METRIC_DEPTH).safeParse(text).error?.issues).toMatchObject([
    { message: 'Enter a depth from 1 to 200 m' },
  ]);
});

it('names the range in feet for imperial units', () => {
  expect(createLengthSchema(IMPERIAL_DEPTH).safeParse('700').error?.issues).toMatchObject([
    { message: 'Enter a depth from 4 to 656 ft' },
  ]);
});

it('formats the metres of 60 ft as 60 again', () => {
  expect(formatLengthInput(createLengthSchema(IMPERIAL_DEPTH).parse('60'), 'imperial')).toBe('60');
});

it('parses empty optional text as null', () => {
  expect(createOptionalLengthSchema(METRIC_DEPTH).parse(' ')).toBeNull();
});
