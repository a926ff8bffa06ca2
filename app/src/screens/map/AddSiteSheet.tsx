import { formatPosition } from '@reefcall/core/geo/coordinateText';
import type { Position } from '@reefcall/core/geo/position';
import type { ReactElement } from 'react';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { useOpenSiteForm } from '../../hooks/useOpenSiteForm';

interface AddSiteSheetProps {
  position: Position;
  onDismiss: () => void;
}

export function AddSiteSheet({ position, onDismiss }: AddSiteSheetProps): ReactElement {
  const openSiteForm = useOpenSiteForm();
  return (
    <ActionSheet
      visible
      title="Dropped pin"
      onDismiss={onDismiss}
      actions={[
        {
          label: 'Add site here',
          description: formatPosition(position),
          icon: 'map-marker-plus-outline',
          onPress: () => openSiteForm(position),
        },
      ]}
    />
  );
}
