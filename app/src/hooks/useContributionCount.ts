import { fetchContributionCount, type ContributionType } from '../api/profiles';
import { useServices } from '../services/appServices';
import type { Resource } from './query/resource';
import { useRequest } from './query/useRequest';

export function useContributionCount(type: ContributionType, userId: string): Resource<number> {
  const { firebase } = useServices();
  return useRequest({
    queryKey: [type, 'countByAuthor', userId],
    fetchData: () => fetchContributionCount(firebase, type, userId),
  });
}
