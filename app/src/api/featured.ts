import type { FeaturedDestination } from '@reefcall/core/discover/featured';
import { limit, orderBy, query, where } from 'firebase/firestore';

import type { FirebaseClient } from '../services/firebase/firebaseClient';
import { fetchDocuments, getCollection } from './firestore';

const MAX_FEATURED_COUNT = 10;

/** Fetches the destinations that are active now, the one that ends soonest first. */
export function fetchFeaturedDestinations(firebase: FirebaseClient): Promise<FeaturedDestination[]> {
  const now = new Date();
  return fetchDocuments(
    query(
      getCollection(firebase, 'featured'),
      where('activeTo', '>', now),
      where('activeFrom', '<=', now),
      orderBy('activeTo'),
      orderBy('activeFrom'),
      limit(MAX_FEATURED_COUNT),
    ),
  );
}
