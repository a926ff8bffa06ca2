import type { FeaturedDestination } from '@reefcall/core/discover/featured';

import { fetchFeaturedDestinations } from '../api/featured';
import { useServices } from '../services/appServices';
import { mapResource, type Resource } from './query/resource';
import { useList } from './query/useLists';
import { useCurrentTime } from './useCurrentTime';

/** The active destinations. A cached one disappears at its `activeTo`, offline too. */
export function useFeaturedDestinations(): Resource<FeaturedDestination[]> {
  const { firebase } = useServices();
  const destinations = useList({
    collectionName: 'featured',
    queryKey: ['active'],
    fetchItems: () => fetchFeaturedDestinations(firebase),
  });
  const now = useCurrentTime(destinations.data?.map((destination) => destination.activeTo));
  return mapResource(destinations, (items) => items.filter((destination) => now < destination.activeTo));
}
