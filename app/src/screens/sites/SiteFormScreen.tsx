import { createSiteDraft } from '@reefcall/core/sites/siteForm';
import type { ReactElement } from 'react';

import { FormFallbackScreen } from '../../components/ui/FormFallbackScreen';
import { ResourceFallback } from '../../components/ui/ResourceFallback';
import { useSite } from '../../hooks/useSites';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { SiteForm } from './SiteForm';

export function SiteFormScreen({ route: { params } }: StackScreenProps<'SiteForm'>): ReactElement {
  const site = useSite('siteId' in params ? params.siteId : null);

  if ('position' in params) return <SiteForm draft={createSiteDraft(params.position)} editedSite={null} />;
  if (site.data) return <SiteForm draft={site.data} editedSite={site.data} />;
  return (
    <FormFallbackScreen title="Edit site">
      <ResourceFallback resource={site} />
    </FormFallbackScreen>
  );
}
