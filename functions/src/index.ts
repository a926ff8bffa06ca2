import { initializeApp } from 'firebase-admin/app';

import { createFunctions } from './createFunctions';
import { createProjectServices } from './services';
import { createINaturalistSpeciesSource } from './sightings/iNaturalistSpeciesSource';

// Cloud Functions deploys each property of `module.exports` under that property's name.
module.exports = createFunctions({
  ...createProjectServices(initializeApp()),
  conditionsSource: null,
  pushSender: null,
  purchaseVerifier: null,
  speciesSource: createINaturalistSpeciesSource('https://api.inaturalist.org'),
});
