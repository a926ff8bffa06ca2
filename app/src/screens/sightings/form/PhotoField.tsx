import type { SightingFormOutput, SightingFormValues } from '@reefcall/core/sightings/sightingForm';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { FieldMessage } from '../../../components/form/FieldMessage';
import { PhotoSourceSheet } from '../../../components/PhotoSourceSheet';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { ContourCover } from '../../../components/ui/ContourCover';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import type { PhotoPicker } from '../../../hooks/usePhotoPicker';
import { COVER_COLORS } from '../../../theme/colors';
import { RADIUS } from '../../../theme/radius';
import { SPACING } from '../../../theme/spacing';

interface PhotoFieldProps {
  control: Control<SightingFormValues, unknown, SightingFormOutput>;
  picker: PhotoPicker;
}

export function PhotoField({ control, picker }: PhotoFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'photoUri' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const uri = field.value;

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetOpen(true);
  }

  function renderContent(): ReactElement {
    if (picker.isProcessing) return <ActivityIndicator size="large" color={COVER_COLORS.onSurface} />;
    if (uri === null) {
      return (
        <>
          <Icon name="camera-plus-outline" size={36} color="onSurface" />
          <AppText variant="button">Take or choose a photo</AppText>
        </>
      );
    }
    return (
      <>
        <Image source={uri} style={StyleSheet.absoluteFill} />
        <View style={styles.changeBadge}>
          <Badge label="Change" icon="camera-outline" />
        </View>
      </>
    );
  }

  return (
    <View>
      <Touchable
        accessibilityLabel={uri === null ? 'Take or choose a photo' : 'Change photo'}
        disabled={picker.isProcessing}
        onPress={openSheet}
      >
        <ContourCover id="sighting-photo" style={styles.cover}>
          {renderContent()}
        </ContourCover>
      </Touchable>
      <FieldMessage error={fieldState.error?.message} />
      <PhotoSourceSheet
        visible={isSheetOpen}
        onDismiss={() => setIsSheetOpen(false)}
        onSelect={(source) => void picker.pickPhoto(source)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 190,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  changeBadge: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
