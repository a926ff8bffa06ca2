import { describeLocation } from '@reefcall/functions/locations/describeLocation';

import { readStarterCatalogue } from './starterCatalogue';

const { sites, skipMessages, warnings } = readStarterCatalogue();

it('imports at least 200 sites without a skipped row or a warning', () => {
  expect(sites.length).toBeGreaterThanOrEqual(200);
  expect([...skipMessages, ...warnings]).toEqual([]);
});

it('marks every site as model-compiled with an approximate position', () => {
  expect(sites.filter(({ attribution }) => !/model-compiled.*approximate/.test(attribution))).toEqual([]);
});

it.each([
  ['Jackson Reef', 'Egypt'],
  ['Silfra', 'Iceland'],
  ['Richelieu Rock', 'Thailand'],
  ['Cod Hole', 'Australia'],
  ['Blue Corner', 'Palau'],
  ['Bloody Bay Wall', 'Cayman Islands'],
  ['Browning Wall', 'Canada'],
  ['Laje de Santos', 'Brazil'],
  ['Governoren', 'Antarctica'],
])('positions %s in %s', async (name, country) => {
  const { region } = await describeLocation(sites.find((site) => site.name === name));

  expect(region).toContain(country);
});
