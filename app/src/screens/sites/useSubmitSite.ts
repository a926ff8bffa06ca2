import { useNavigation } from '@react-navigation/native';
import { saveSiteContract } from '@reefcall/core/sites/contracts';
import type { Site } from '@reefcall/core/sites/site';
import type { SiteFields } from '@reefcall/core/sites/siteSchemas';
import { useQueryClient } from '@tanstack/react-query';

import { getDocumentKey } from '../../hooks/query/queryKeys';
import { useCallable } from '../../hooks/query/useCallable';
import { useFeedback } from '../../hooks/useFeedback';
import { useRequestId } from '../../hooks/useRequestId';
import type { StackScreenProps } from '../../navigation/routeTypes';

/** Returns a function that saves the site form and closes it. A null `editedSite` adds a site. */
export function useSubmitSite(editedSite: Site | null): (fields: SiteFields) => Promise<void> {
  const navigation = useNavigation<StackScreenProps<'SiteForm'>['navigation']>();
  const queryClient = useQueryClient();
  const requestId = useRequestId();
  const { showSuccess } = useFeedback();
  const { mutateAsync: saveSite } = useCallable(saveSiteContract, ['sites']);

  return async (fields) => {
    const site = await saveSite({
      siteId: editedSite?.id ?? null,
      requestId,
      fields,
    });
    queryClient.setQueryData(getDocumentKey('sites', site.id), site);
    showSuccess(editedSite ? 'Site updated' : `${site.name} is on the map`);

    // Typed coordinates can be far from the area that the map was showing.
    const isOpenedFromMap = navigation.getState().routes.at(-2)?.name === 'Tabs';
    if (isOpenedFromMap)
      navigation.popTo('Tabs', { screen: 'Map', params: { focus: { lat: site.lat, lng: site.lng } } });
    else navigation.goBack();
  };
}
