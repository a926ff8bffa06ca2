import { createSiteFormSchema, getSiteFormValues } from './siteForm';

const SITE = {
  name: 'Test Reef',
  lat: 27.9612345,
  lng: 34.4401234,
  minDepthM: 4.333,
  maxDepthM: 200,
  difficulty: 1,
  entry: 'shore',
  description: '',
};

function parseForm(changes, units = 'metric') {
  return createSiteFormSchema(SITE, units).safeParse({ ...getSiteFormValues(SITE, units), ...changes });
}

it('reads a depth with a decimal comma', () => {
  expect(parseForm({ maxDepth: '18,5' }).data.maxDepthM).toBe(18.5);
});

it('converts 60 ft to metres that show as 60 ft again', () => {
  const fields = parseForm({ maxDepth: '60' }, 'imperial').data;

  expect(fields.maxDepthM).toBe(18.288);
  expect(getSiteFormValues(fields, 'imperial').maxDepth).toBe('60');
});

it.each(['metric', 'imperial'])('keeps the exact value of each unchanged field in %s units', (units) => {
  expect(parseForm({}, units).data).toEqual(SITE);
});

it('clears minDepthM when its field is emptied', () => {
  expect(parseForm({ minDepth: '' }).data.minDepthM).toBeNull();
});

it.each([
  ['name', 'ab', 'Enter at least 3 characters'],
  ['maxDepth', '', 'Enter a depth from 1 to 200 m'],
  ['maxDepth', '0', 'Enter a depth from 1 to 200 m'],
  ['maxDepth', '201', 'Enter a depth from 1 to 200 m'],
  ['coordinates', '91, 34', 'Enter a latitude from −90 to 90'],
  ['coordinates', '27, 181', 'Enter a longitude from −180 to 180'],
  ['coordinates', '27.96', expect.stringContaining('Enter latitude then longitude')],
  ['difficulty', null, 'Choose a difficulty'],
  ['entry', null, 'Choose shore or boat'],
])('reports %s=%p on its field', (field, value, message) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([{ path: [field], message }]);
});

it('reports a minimum depth that exceeds the maximum on minDepth', () => {
  expect(parseForm({ minDepth: '30', maxDepth: '18' }).error.issues).toMatchObject([{ path: ['minDepth'] }]);
});
