import { requireSetting } from './requireSetting';

it.each([undefined, '', ' '])('names the variable when its value is %p', (value) => {
  expect(() => requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN', value)).toThrow(
    'EXPO_PUBLIC_MAPBOX_TOKEN is not set',
  );
});

it('trims the value', () => {
  expect(requireSetting('EXPO_PUBLIC_MAPBOX_TOKEN', 'pk.token\n')).toBe('pk.token');
});
