import type { SiteFields } from '@reefcall/core/sites/siteSchemas';

/** Valid input for `saveSite`. */
export const SITE_FIELDS: SiteFields = {
  name: 'Test Reef',
  lat: 27.9612,
  lng: 34.4401,
  minDepthM: null,
  maxDepthM: 18,
  difficulty: 1,
  entry: 'shore',
  description: '',
};
