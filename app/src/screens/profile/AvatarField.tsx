import { THUMBNAIL_MAX_EDGE_PX } from '@reefcall/core/photos/photo';
import type { Profile } from '@reefcall/core/users/user';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoSourceSheet } from '../../components/PhotoSourceSheet';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import type { AvatarChange } from '../../hooks/useSaveProfile';
import { SPACING } from '../../theme/spacing';

interface AvatarFieldProps {
  profile: Profile;
  change: AvatarChange;
  onChange: (change: AvatarChange) => void;
}

export function AvatarField({ profile, change, onChange }: AvatarFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const savedUri = usePhotoUri(change.type === 'keep' ? profile.avatarUrl : null);
  const uri = change.type === 'replace' ? change.uri : savedUri;
  const { pickPhoto, isProcessing } = usePhotoPicker({
    isSquare: true,
    maxEdgePx: THUMBNAIL_MAX_EDGE_PX,
    onPick: (pickedUri) => onChange({ type: 'replace', uri: pickedUri, photoId: randomUUID() }),
  });

  return (
    <View style={styles.field}>
      <Avatar id={profile.id} name={profile.displayName} uri={uri} size={104} />
      <Button
        variant="outline"
        size="small"
        icon="camera-outline"
        label={uri ? 'Change photo' : 'Add a photo'}
        loading={isProcessing}
        onPress={() => setIsSheetVisible(true)}
      />
      <PhotoSourceSheet
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        onSelect={(source) => void pickPhoto(source)}
        onRemove={uri ? () => onChange({ type: 'remove' }) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
});
