import { parseSites } from './parseSites';
import { readCsv } from './readCsv';

const EXPECTED_SITE = { name: 'Café Wall', lat: -8.25, lng: 115.5, maxDepthM: 18.5 };

function parseCsv(text) {
  return parseSites(readCsv(text));
}

function parseColumn(column, value) {
  const { sites, warnings } = parseCsv(`name,lat,lng,${column}\nTest Reef,1,2,"${value}"`);
  return { site: sites[0], warnings };
}

describe('file layout', () => {
  it.each([
    ['commas', 'name,lat,lon,max_depth_m\nCafé Wall,-8.25,115.5,18.5\n'],
    ['spreadsheet headers', 'Dive Site,LATITUDE,Longitude,Max. depth (m)\nCafé Wall,-8.25,115.5,18.5'],
    ['semicolons and decimal commas', 'name;lat;lng;depth\r\nCafé Wall;-8,25;115,5;18,5\r\n'],
    ['tabs', 'name\tlat\tlng\tdepth\nCafé Wall\t-8.25\t115.5\t18.5'],
    ['title and blank rows', 'Club sites, 2026\n\nname;lat;lng;depth\n;;;\nCafé Wall;-8.25;115.5;18.5\n\n'],
    ['degrees and minutes', "name,lat,lng,depth\nCafé Wall,8°15'S,115°30'E,18.5"],
    ['one coordinates column', 'name,GPS,depth\nCafé Wall,"-8.25, 115.5",18.5'],
    ['exponents', 'name,lat,lng,depth\nCafé Wall,-8.25E+00,1.155E+02,1.85E+01'],
    ['stray spaces and control characters', 'name, lat, lng, depth\n Café  Wall\0, -8.25 , 115.5, 18.5'],
  ])('reads %s', (_description, text) => {
    expect(parseCsv(text)).toMatchObject({ sites: [EXPECTED_SITE], skipMessages: [], warnings: [] });
  });

  it.each([
    ['a missing column', 'name,lat\nTest Reef,1', '"longitude"'],
    ['a repeated column', 'name,lat,lng,Lat\nTest Reef,1,2,3', 'column "Lat" appears twice'],
    ['an unclosed quote', 'name,lat,lng\n"Test Reef,1,2\nOther Reef,3,4', 'row 2: Quoted field unterminated'],
  ])('rejects a file with %s', (_description, text, message) => {
    expect(() => readCsv(text)).toThrow(message);
  });
});

describe('skipped rows', () => {
  it.each([
    [',1,2', 'row 3: has no name'],
    ['T3,1,2', 'row 3 "T3": name length 2 is outside 3–60'],
    ['Far Reef,,2', 'row 3 "Far Reef": has no position'],
    ['Far Reef,north,2', 'row 3 "Far Reef": "north" is not a latitude'],
    ['Far Reef,91,2', 'row 3 "Far Reef": lat=91, lng=2 is outside ±90, ±180'],
    ['Far Reef,0,0', 'row 3 "Far Reef": position 0, 0 is a placeholder'],
    ['Far Reef,8,25,115,5', expect.stringContaining('has 5 cells for 3 columns')],
    ['TEST REEF,1,2', 'row 3 "TEST REEF": duplicates row 2'],
  ])('skips %s and keeps the other rows', (row, message) => {
    expect(parseCsv(`name,lat,lng\nTest Reef,1,2\n${row}`)).toMatchObject({
      sites: [{ name: 'Test Reef' }],
      skipMessages: [message],
    });
  });
});

describe('optional values', () => {
  it.each([
    ['depth', '20m-40m', { minDepthM: 20, maxDepthM: 40 }],
    ['depth', '5 to 18 metres', { minDepthM: 5, maxDepthM: 18 }],
    ['depth', '20;35;60', { minDepthM: 20, maxDepthM: 60 }],
    ['depth', '0-12', { minDepthM: null, maxDepthM: 12 }],
    ['depth', '>50m', { minDepthM: null, maxDepthM: 50 }],
    ['depth', '-18', { minDepthM: null, maxDepthM: 18 }],
    ['depth', '30–60 ft', { minDepthM: 9.144, maxDepthM: 18.288 }],
    ['depth', "60'", { maxDepthM: 18.288 }],
    ['Max depth (ft)', '60', { maxDepthM: 18.288 }],
    ['Max depth (ft)', '18 m', { maxDepthM: 18 }],
    ['depth', 'n/a', { maxDepthM: null }],
    ['min depth', '0', { minDepthM: null }],
    ['difficulty', 'Advanced', { difficulty: 3 }],
    ['difficulty', '2.0', { difficulty: 2 }],
    ['difficulty', '2;3', { difficulty: 3 }],
    ['entry', 'Boat', { entry: 'boat' }],
    ['entry', 'ladder', { entry: 'shore' }],
    ['entry', 'boat;shore', { entry: 'shore' }],
  ])('reads %s "%s"', (column, value, expected) => {
    expect(parseColumn(column, value)).toMatchObject({ site: expected, warnings: [] });
  });

  it.each([
    ['depth', '223', { maxDepthM: null }],
    ['depth', '10 fathoms', { maxDepthM: null }],
    ['difficulty', '3/5', { difficulty: null }],
    ['entry', 'helicopter', { entry: null }],
  ])('drops %s "%s" with a warning', (column, value, expected) => {
    expect(parseColumn(column, value)).toMatchObject({
      site: expected,
      warnings: [expect.stringContaining(`row 2 "Test Reef": dropped ${column} "${value}"`)],
    });
  });

  it('drops a description over the length limit', () => {
    expect(parseColumn('description', 'a'.repeat(1001))).toMatchObject({
      site: { description: '' },
      warnings: [expect.stringContaining('1001 characters')],
    });
  });

  it('drops a minimum depth that exceeds the maximum', () => {
    expect(parseCsv('name,lat,lng,min depth,max depth\nTest Reef,1,2,30,18')).toMatchObject({
      sites: [{ minDepthM: null, maxDepthM: 18 }],
      warnings: [expect.stringContaining('dropped min depth 30 m')],
    });
  });
});

describe('document ids', () => {
  const getSiteId = (row) => parseCsv(`id,name,lat,lng\n${row}`).sites[0].id;

  it('keeps the id of a renamed and moved site that has a namespaced id', () => {
    expect(getSiteId('club:7,Test Reef,1,2')).toBe(getSiteId('club:7,Far Reef,3,4'));
  });

  it('distinguishes the sites of two files that share a plain id', () => {
    expect(getSiteId('7,Test Reef,1,2')).not.toBe(getSiteId('7,Far Reef,3,4'));
  });

  it('gives both spellings of an OpenStreetMap id one document', () => {
    expect(getSiteId('osm:n42,Test Reef,1,2')).toBe(getSiteId('node/42,Far Reef,3,4'));
  });
});
