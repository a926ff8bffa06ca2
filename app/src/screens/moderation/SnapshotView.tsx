import type { ContentSnapshot } from '@reefcall/core/moderation/report';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { RADIUS } from '../../theme/radius';
import { SPACING } from '../../theme/spacing';

interface SnapshotViewProps {
  snapshot: ContentSnapshot;
  /** Shortens the text and shows the photo as a thumbnail. */
  isCompact?: boolean;
}

const COMPACT_LINE_COUNT = 3;

export function SnapshotView({ snapshot, isCompact = false }: SnapshotViewProps): ReactElement {
  const photoUri = usePhotoUri(snapshot.photoUrl);
  return (
    <View style={[styles.snapshot, isCompact && styles.compactSnapshot]}>
      <View style={styles.texts}>
        <AppText variant="rowTitle">{snapshot.title}</AppText>
        {snapshot.text !== '' && (
          <AppText color="onSurfaceVariant" numberOfLines={isCompact ? COMPACT_LINE_COUNT : undefined}>
            {snapshot.text}
          </AppText>
        )}
      </View>
      {photoUri !== null && (
        <Image
          source={photoUri}
          accessibilityLabel="Reported photo"
          style={isCompact ? styles.thumbnail : styles.photo}
          contentFit={isCompact ? 'cover' : 'contain'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snapshot: { gap: SPACING.md },
  compactSnapshot: { flexDirection: 'row' },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  thumbnail: { width: 64, height: 64, borderRadius: RADIUS.field },
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS.field },
});
