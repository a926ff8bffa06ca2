import type { ReactElement } from 'react';

import { Notice } from '../../../components/ui/Notice';
import { useDocument } from '../../../hooks/query/useDocuments';
import { useFeedback } from '../../../hooks/useFeedback';

interface RestoredDraftNoticeProps {
  /** The id that the draft is saved under. */
  sightingId: string;
  onDiscard: () => void;
}

export function RestoredDraftNotice({ sightingId, onDiscard }: RestoredDraftNoticeProps): ReactElement {
  const { requestConfirmation } = useFeedback();
  // The sighting exists when an earlier save was applied and its reply was lost.
  const storedSighting = useDocument({ collectionName: 'sightings', id: sightingId });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Its photo and details are removed from the form.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

  return (
    <Notice
      icon="file-restore-outline"
      message={
        storedSighting.data
          ? 'This draft is already in your logbook. Saving again updates it.'
          : 'Your draft was restored.'
      }
      action={{ label: 'Discard', onPress: () => void confirmDiscard() }}
    />
  );
}
