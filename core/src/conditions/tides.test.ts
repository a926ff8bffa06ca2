import { getTideState } from './tides';

const LEVELS = [
  { time: 0, heightM: 1 },
  { time: 100, heightM: 2 },
  { time: 200, heightM: 0 },
];

it.each([
  [25, { heightM: 1.25, isRising: true }],
  [100, { heightM: 2, isRising: false }],
])('interpolates the tide at time %d', (time, expected) => {
  expect(getTideState(LEVELS, time)).toEqual({ time, ...expected });
});

it.each([-1, 201])('returns null at time %d, outside the levels', (time) => {
  expect(getTideState(LEVELS, time)).toBeNull();
});
