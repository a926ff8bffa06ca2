import type { z } from 'zod';

import { capacitySchema, occurrenceCountSchema, scheduleSchema } from './eventSchemas';

function getFirstMessage(schema: z.ZodType, input: unknown) {
  return schema.safeParse(input).error?.issues[0]?.message;
}

describe('scheduleSchema', () => {
  const start = '2027-03-01T09:00';

  it.each([
    ['2027-03-01T08:59', 'The end must be after the start'],
    ['2027-03-01T09:00', 'The end must be after the start'],
    ['2027-04-01T00:00', 'An event can last at most 31 days'],
    ['2027-02-30T10:00', 'Choose a date and a time'],
    ['2027-03-01T10:00Z', 'Choose a date and a time'],
    ['2027-03-01T10:00:00', 'Choose a date and a time'],
    ['tomorrow', 'Choose a date and a time'],
  ])('rejects end=%s', (end, expectedMessage) => {
    expect(getFirstMessage(scheduleSchema, { start, end })).toBe(expectedMessage);
  });

  it('accepts 31 calendar days', () => {
    expect(scheduleSchema.safeParse({ start, end: '2027-03-31T23:59' }).success).toBe(true);
  });
});

describe('capacitySchema', () => {
  it.each([0, 1001, 2.5, NaN])('rejects %d', (capacity) => {
    expect(getFirstMessage(capacitySchema, capacity)).toBe('Enter a whole number from 1 to 1,000');
  });
});

describe('occurrenceCountSchema', () => {
  it('rejects 13 with a message that names the limit', () => {
    expect(getFirstMessage(occurrenceCountSchema, 13)).toBe('A weekly series can have up to 12 dates');
  });
});
