import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/spacing';
import { AppText } from './ui/AppText';
import { ProgressBar } from './ui/ProgressBar';

interface UploadProgressProps {
  /** From 0 to 1, or null when no upload is running. */
  progress: number | null;
}

export function UploadProgress({ progress }: UploadProgressProps): ReactElement | null {
  if (progress === null) return null;

  return (
    <View style={styles.progress}>
      <AppText variant="secondary">{`Uploading photo · ${Math.round(progress * 100)}%`}</AppText>
      <ProgressBar progress={progress} accessibilityLabel="Photo upload" />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm },
});
