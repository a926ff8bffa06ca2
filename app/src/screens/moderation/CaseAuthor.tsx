import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { UserAvatar } from '../../components/UserAvatar';
import { useUserDisplay } from '../../hooks/useProfiles';
import { SPACING } from '../../theme/spacing';

interface CaseAuthorProps {
  authorId: string;
}

const AVATAR_SIZE = 24;

export function CaseAuthor({ authorId }: CaseAuthorProps): ReactElement {
  const { displayName } = useUserDisplay(authorId);
  return (
    <View style={styles.row}>
      <UserAvatar userId={authorId} size={AVATAR_SIZE} />
      <AppText variant="control" style={styles.name}>
        By {displayName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
});
