import type { ReactElement } from 'react';

import type { PhotoSource } from '../hooks/usePhotoPicker';
import { ActionSheet, type SheetAction } from './ui/ActionSheet';

interface PhotoSourceSheetProps {
  visible: boolean;
  onDismiss: () => void;
  onSelect: (source: PhotoSource) => void;
  /** Adds a "Remove photo" action. */
  onRemove?: () => void;
}

export function PhotoSourceSheet({
  visible,
  onDismiss,
  onSelect,
  onRemove,
}: PhotoSourceSheetProps): ReactElement {
  const actions: SheetAction[] = [
    { label: 'Take a photo', icon: 'camera-outline', onPress: () => onSelect('camera') },
    { label: 'Choose from library', icon: 'image-outline', onPress: () => onSelect('library') },
  ];
  if (onRemove)
    actions.push({
      label: 'Remove photo',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: onRemove,
    });

  return <ActionSheet visible={visible} onDismiss={onDismiss} title="Photo" actions={actions} />;
}
