import type { Beacon } from '@reefcall/core/beacons/beacon';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { AvatarStack, STACKED_AVATAR_SIZE } from '../../components/ui/AvatarStack';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { Touchable } from '../../components/ui/Touchable';
import { UserAvatar } from '../../components/UserAvatar';
import { UserRow } from '../../components/UserRow';
import { formatJoiners } from '../../format/beaconText';
import { useVisibleJoinerIds } from '../../hooks/useBeacons';
import { useUserDisplays } from '../../hooks/useProfiles';
import { useSession } from '../../hooks/useSession';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/spacing';

interface BeaconJoinersProps {
  beacon: Beacon;
}

/** The other joiners' profiles are read only when the sheet opens. */
const PREVIEW_COUNT = 3;

export function BeaconJoiners({ beacon }: BeaconJoinersProps): ReactElement {
  const { userId } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const joinerIds = useVisibleJoinerIds(beacon);
  const previewUsers = useUserDisplays(joinerIds.slice(0, PREVIEW_COUNT));

  if (joinerIds.length === 0) {
    return (
      <AppText variant="secondary" style={styles.emptyText}>
        Nobody is in yet.{' '}
        {beacon.userId === userId ? 'Share it to reach more divers.' : 'Be the first, with no commitment.'}
      </AppText>
    );
  }

  const includesViewer = userId !== null && joinerIds.includes(userId);
  const names = previewUsers.filter(({ id }) => id !== userId).map((user) => user.displayName);
  const summary = formatJoiners(includesViewer, names, joinerIds.length);

  return (
    <>
      <Touchable accessibilityLabel={summary} onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <AvatarStack>
          {previewUsers.map(({ id }) => (
            <UserAvatar key={id} userId={id} size={STACKED_AVATAR_SIZE} />
          ))}
        </AvatarStack>
        <AppText variant="secondary" numberOfLines={2} style={styles.summary}>
          {summary}
        </AppText>
      </Touchable>
      <Sheet visible={isSheetOpen} title="Who’s in" onDismiss={() => setIsSheetOpen(false)}>
        <RowGroup variant="plain">
          {joinerIds.map((id) => (
            <UserRow key={id} userId={id} />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  summary: { flex: 1 },
  emptyText: { paddingVertical: SPACING.md },
});
