import sharp from 'sharp';

import { parseFeaturedOptions } from '../../scripts/featured/parseFeaturedOptions';
import { saveFeatured } from '../../scripts/featured/saveFeatured';
import { listFilePaths } from '../support/bucket';
import { readCollection } from '../support/seedDocuments';
import { createTestServices } from '../support/testServices';

const OPTIONS = {
  title: 'Raja Ampat',
  partner: 'Lanternfin',
  image: 'reef.jpg',
  from: '2027-03-01',
  to: '2027-03-31',
};
const { fields: FIELDS } = parseFeaturedOptions(OPTIONS);

/** A portrait photo as a camera stores it: landscape pixels and an EXIF orientation. */
function createPhoto() {
  return sharp({ create: { width: 2000, height: 1500, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

it('includes the whole of the last day', () => {
  expect(FIELDS).toMatchObject({ activeFrom: Date.UTC(2027, 2, 1), activeTo: Date.UTC(2027, 3, 1) });
});

it.each([
  ['--title is required', { title: undefined }],
  ['--partner must have at most 60 characters', { partner: 'a'.repeat(61) }],
  ['--from must be a date in the form YYYY-MM-DD', { from: '01/03/2027' }],
  ['--to must be a date in the form YYYY-MM-DD', { to: '2027-04-31' }],
  ['--to must not be before --from', { to: '2027-02-28' }],
  ['--site must be a site id', { site: 'Cape Kri' }],
])('reports %j', (message, changes) => {
  expect(() => parseFeaturedOptions({ ...OPTIONS, ...changes })).toThrow(message);
});

it('stores the image upright, resized and without EXIF data', async () => {
  const services = createTestServices();

  const { imageUrl } = await saveFeatured(services, FIELDS, await createPhoto());

  const [jpeg] = await services.bucket.file(imageUrl).download({ validation: false });
  const { format, width, height, exif } = await sharp(jpeg).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
});

it('replaces the destination and its image on a second run', async () => {
  await saveFeatured(createTestServices(), FIELDS, await createPhoto());

  const destination = await saveFeatured(createTestServices(), FIELDS, await createPhoto());

  expect(await readCollection('featured')).toEqual([destination]);
  expect(await listFilePaths()).toEqual([destination.imageUrl]);
});

it.each([
  ['No visible site has siteId=missing', { ...FIELDS, siteId: 'missing' }],
  ['Cannot read the image', FIELDS],
])('writes nothing after the error %j', async (message, fields) => {
  await expect(saveFeatured(createTestServices(), fields, Buffer.from('text'))).rejects.toThrow(message);

  expect(await readCollection('featured')).toEqual([]);
});
