import { useNavigation } from '@react-navigation/native';
import type { Site } from '@reefcall/core/sites/site';
import type { ReactElement } from 'react';

import { ContentMenu } from '../../components/ContentMenu';
import { ShareButton } from '../../components/ShareButton';
import { useSiteOwnerActions } from '../sites/useSiteOwnerActions';

interface SiteHeaderActionsProps {
  site: Site;
}

export function SiteHeaderActions({ site }: SiteHeaderActionsProps): ReactElement {
  const navigation = useNavigation();
  const ownerActions = useSiteOwnerActions(site, () => navigation.goBack());
  const isReportable = site.source === 'community';

  return (
    <>
      <ShareButton title={site.name} link={{ type: 'site', id: site.id }} />
      <ContentMenu
        content={isReportable ? { targetType: 'site', targetId: site.id, authorId: site.createdBy } : null}
        actions={ownerActions}
      />
    </>
  );
}
