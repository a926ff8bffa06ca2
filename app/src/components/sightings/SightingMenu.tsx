import { useNavigation } from '@react-navigation/native';
import type { Sighting } from '@reefcall/core/sightings/sighting';
import type { ReactElement } from 'react';

import { useGatedWrite } from '../../hooks/useGatedWrite';
import { useSession } from '../../hooks/useSession';
import { useDeleteSighting } from '../../hooks/useSightings';
import { useWriteGate } from '../../hooks/useWriteGate';
import { ContentMenu } from '../ContentMenu';
import type { SheetAction } from '../ui/ActionSheet';

interface SightingMenuProps {
  sighting: Sighting;
  accessibilityLabel?: string;
  onDeleted?: () => void;
}

/** Edit and Delete for the sighting's author; Report and Block for everybody else. */
export function SightingMenu({ sighting, accessibilityLabel, onDeleted }: SightingMenuProps): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { runGatedAction } = useWriteGate();
  const runGatedWrite = useGatedWrite();
  const { mutateAsync: deleteSighting } = useDeleteSighting();

  function requestDeletion(): void {
    runGatedWrite({
      reason: 'delete your sighting',
      confirmation: {
        title: 'Delete this sighting?',
        message:
          'It leaves your logbook and the public feed, and its photo is deleted. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      sendRequest: () => deleteSighting(sighting),
      successMessage: 'Sighting deleted',
      onSuccess: () => {
        // On a slow connection the user can have left the screen by now.
        if (navigation.isFocused()) onDeleted?.();
      },
    });
  }

  const authorActions: SheetAction[] = [
    {
      label: 'Edit sighting',
      icon: 'pencil-outline',
      onPress: () =>
        runGatedAction({
          reason: 'edit your sighting',
          onAllowed: () => navigation.navigate('SightingForm', { sightingId: sighting.id }),
        }),
    },
    {
      label: 'Delete sighting',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];

  return (
    <ContentMenu
      content={
        sighting.hidden ? null : { targetType: 'sighting', targetId: sighting.id, authorId: sighting.userId }
      }
      actions={sighting.userId === userId && !sighting.hidden ? authorActions : []}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
