import type { Group } from '@reefcall/core/groups/group';
import type { ReactElement } from 'react';

import { ExpandableText } from '../../components/ExpandableText';
import { GROUP_KIND_LABELS } from '../../components/groups/groupLabels';
import { HeroTitle } from '../../components/HeroTitle';
import { RemovedBanner } from '../../components/RemovedBanner';
import { AppText } from '../../components/ui/AppText';
import { Badge } from '../../components/ui/Badge';
import { HeroScreen } from '../../components/ui/HeroScreen';
import { ResourceView } from '../../components/ui/ResourceView';
import { formatCount, joinDetails } from '../../format/text';
import { useGroupEvents } from '../../hooks/useEvents';
import { useGroup } from '../../hooks/useGroups';
import { useRosterPreview } from '../../hooks/useMemberships';
import { useSession } from '../../hooks/useSession';
import type { StackScreenProps } from '../../navigation/routeTypes';
import { GroupActionBar } from './GroupActionBar';
import { GroupEventsSection } from './GroupEventsSection';
import { GroupHeaderActions } from './GroupHeaderActions';
import { RosterSection } from './RosterSection';

function GroupHero({ group }: { group: Group }): ReactElement {
  return (
    <>
      <Badge label={GROUP_KIND_LABELS[group.kind].label} />
      <HeroTitle title={group.name} />
      <AppText color="onSurfaceVariant">
        {joinDetails([group.homeArea?.name, formatCount(group.memberCount, 'member')])}
      </AppText>
    </>
  );
}

export function GroupDetailScreen({ route }: StackScreenProps<'GroupDetail'>): ReactElement {
  const { groupId } = route.params;
  const { userId } = useSession();
  const groupResource = useGroup(groupId);
  const group = groupResource.data;
  const roster = useRosterPreview(groupId, group);
  const events = useGroupEvents(groupId);
  const isInteractive = group?.hidden === false;

  return (
    <HeroScreen
      coverId={groupId}
      palette="group"
      title={group?.name}
      hero={group && <GroupHero group={group} />}
      actions={isInteractive && <GroupHeaderActions group={group} />}
      footer={group && (isInteractive || group.ownerId === userId) && <GroupActionBar group={group} />}
      onRefresh={() => Promise.all([groupResource.refetch(), events.refetch()])}
    >
      <ResourceView resource={groupResource}>
        {(loadedGroup) => (
          <>
            {loadedGroup.hidden && <RemovedBanner />}
            {loadedGroup.description ? <ExpandableText detectsLinks text={loadedGroup.description} /> : null}
            <RosterSection group={loadedGroup} roster={roster} />
            <GroupEventsSection group={loadedGroup} events={events} />
          </>
        )}
      </ResourceView>
    </HeroScreen>
  );
}
