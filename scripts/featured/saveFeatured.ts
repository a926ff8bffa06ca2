import { randomUUID } from 'node:crypto';

import type { FeaturedDestination } from '@reefcall/core/discover/featured';
import { createDocumentId } from '@reefcall/functions/platform/documents';
import type { ProjectServices } from '@reefcall/functions/services';

import { savePhoto } from '../savePhoto';

export type FeaturedFields = Omit<FeaturedDestination, 'id' | 'imageUrl'>;

/** Adds a Featured destination, or replaces the one with the same `title`, `partnerName` and `activeFrom`. */
export async function saveFeatured(
  services: ProjectServices,
  fields: FeaturedFields,
  image: string | Buffer,
): Promise<FeaturedDestination> {
  const { collections, bucket } = services;
  if (fields.siteId !== null) {
    const site = (await collections.sites.doc(fields.siteId).get()).data();
    if (!site || site.hidden) throw new Error(`No visible site has siteId=${fields.siteId}`);
  }

  const id = createDocumentId(fields.title, fields.partnerName, String(fields.activeFrom));
  const reference = collections.featured.doc(id);
  const replacedDestination = (await reference.get()).data();
  // Phones cache an image by its path, so each upload has a new one.
  const destination = { ...fields, id, imageUrl: `featured/${randomUUID()}.jpg` };

  await savePhoto(services, destination.imageUrl, image);
  await reference.set(destination);
  if (replacedDestination) await bucket.file(replacedDestination.imageUrl).delete({ ignoreNotFound: true });
  return destination;
}
