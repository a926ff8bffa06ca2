import { useNavigation } from '@react-navigation/native';
import type { Profile } from '@reefcall/core/users/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RemovedBanner } from '../../components/RemovedBanner';
import { AppText } from '../../components/ui/AppText';
import { TextLink } from '../../components/ui/TextLink';
import { UserAvatar } from '../../components/UserAvatar';
import { formatCertification } from '../../format/certification';
import { useWriteGate } from '../../hooks/useWriteGate';
import { SPACING } from '../../theme/spacing';

interface OwnProfileSummaryProps {
  profile: Profile;
}

/** A longer name would take more than two lines beside the avatar in the heading size. */
const MAX_HEADING_NAME_LENGTH = 22;

export function OwnProfileSummary({ profile }: OwnProfileSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { runGatedAction } = useWriteGate();

  function editProfile(): void {
    runGatedAction({ reason: 'edit your profile', onAllowed: () => navigation.navigate('EditProfile') });
  }

  return (
    <View style={styles.summary}>
      {profile.hidden && <RemovedBanner />}
      <View style={styles.identity}>
        <UserAvatar userId={profile.id} size={76} />
        <View style={styles.details}>
          <AppText variant={profile.displayName.length > MAX_HEADING_NAME_LENGTH ? 'section' : 'heading'}>
            {profile.displayName}
          </AppText>
          {profile.certification !== '' && (
            <AppText variant="secondary">{formatCertification(profile.certification)}</AppText>
          )}
          {!profile.hidden && <TextLink label="Edit profile" onPress={editProfile} style={styles.link} />}
        </View>
      </View>
      {profile.bio !== '' && <AppText>{profile.bio}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1 },
  link: { alignSelf: 'flex-start' },
});
