import fc from 'fast-check';

import { formatPosition, parseCoordinate, parsePosition } from './coordinateText';

function expectPosition(text, lat, lng) {
  expect(parsePosition(text)).toEqual({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });
}

describe('parsePosition', () => {
  it.each([
    '27.9612, 34.4401',
    '27.9612,34.4401',
    ' 27.9612   34.4401 ',
    '27,9612 34,4401',
    '27,9612; 34,4401',
    '27,9612, 34,4401',
    '27,9612,34,4401',
    '(27.9612, 34.4401)',
    'Lat: 27.9612 Long: 34.4401',
    '27.9612° N, 34.4401° E',
    '27.9612n34.4401e',
    'E34.4401 N27.9612',
    "N27°57.672' E034°26.406'",
    'N 27 57.672 E 34 26.406',
    '27º 57,672’ N / 34º 26,406’ E',
    '27-57.672N 034-26.406E',
    '27 57.672, 34 26.406',
    '27 57.672 34 26.406',
    `27°57'40.3"N 34°26'24.4"E`,
    '27° 57′ 40.3″ N, 34° 26′ 24.4″ E',
    '27 57 40.3 34 26 24.4',
  ])('reads %s', (text) => expectPosition(text, 27.9612, 34.4401));

  it.each(['-0.5, -90.25', '−0.5 −90.25', '0.5 S 90.25 W', "S0°30' W90°15'", '-0 30, -90 15'])(
    'reads the southern and western hemispheres in %s',
    (text) => expectPosition(text, -0.5, -90.25),
  );

  it.each([
    ['empty text', ''],
    ['words', 'near the jetty'],
    ['one number', '27.9612'],
    ['one number with a decimal comma', '27,96'],
    ['one coordinate with minutes', "27° 57.672'"],
    ['three numbers', '27 57 34'],
    ['60 minutes', 'N27 60.0 E34 26.4'],
    ['a fraction before the minutes', 'N27.5 30 E34 26'],
    ['two latitudes', '27.9 N 34.4 S'],
    ['both a sign and a hemisphere', '-27.9 N, 34.4 E'],
  ])('returns null for %s', (_description, text) => {
    expect(parsePosition(text)).toBeNull();
  });

  it('reads every result of formatPosition', () => {
    const createDegrees = (max) => fc.double({ min: -max, max, noNaN: true });

    fc.assert(
      fc.property(createDegrees(90), createDegrees(180), (lat, lng) =>
        expectPosition(formatPosition({ lat, lng }), lat, lng),
      ),
      { seed: 1 },
    );
  });
});

describe('parseCoordinate', () => {
  it('returns null for a hemisphere of the other axis', () => {
    expect(parseCoordinate('34.44 E', 'lat')).toBeNull();
  });

  it('returns null for brackets, which can mean a negative number', () => {
    expect(parseCoordinate('(8.27)', 'lat')).toBeNull();
  });
});
