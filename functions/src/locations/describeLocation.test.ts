import { describeLocation } from './describeLocation';

it.each([
  ['a reef beside a sea border', 28.006, 34.472, 'South Sinai, Egypt', 'Africa/Cairo'],
  ['Taba, beside the border with Israel', 29.48, 34.89, 'South Sinai, Egypt', 'Africa/Cairo'],
  ['Eilat, beside the border with Egypt', 29.5, 34.92, 'Southern, Israel', 'Asia/Jerusalem'],
  ['Aqaba, across the gulf from Eilat', 29.43, 34.97, 'Aqaba, Jordan', 'Asia/Amman'],
  ['a reef 80 km offshore', 24.93, 35.87, 'Red Sea, Egypt', 'Africa/Cairo'],
  ['an island that the border data misplaces', 4.115, 118.63, 'Sipadan, Malaysia', 'Asia/Kuching'],
  ['a small island', 36.053, 14.188, 'Gozo, Malta', 'Europe/Malta'],
  ['an island with its own time zone', 28.9, -13.7, 'Lanzarote, Spain', 'Atlantic/Canary'],
  ['an island on the antimeridian', -16.77, 179.93, 'Taveuni, Fiji', 'Pacific/Fiji'],
  [
    'a reef outside every time zone of its country',
    -13.8,
    146.55,
    'Osprey Reef, Australia',
    'Australia/Brisbane',
  ],
  ['the open ocean', 20, -40, 'North Atlantic Ocean', 'Etc/GMT+3'],
])('describes %s', async (_description, lat, lng, region, timeZone) => {
  expect(await describeLocation({ lat, lng })).toMatchObject({ region, timeZone });
});

it('returns the older name of a renamed time zone', async () => {
  const { timeZone } = await describeLocation({ lat: 46.45, lng: 30.77 });

  expect(timeZone).toBe('Europe/Kiev');
});

it('returns the geohash of the position', async () => {
  const { geohash } = await describeLocation({ lat: 57.64911, lng: 10.40744 });

  expect(geohash).toBe('u4pruydqqv');
});
