import { getSpeciesName } from '@reefcall/core/sightings/taxon';
import type { ReactElement } from 'react';

import { Notice } from '../../components/ui/Notice';
import { useOpenLogSighting } from '../../hooks/useOpenLogSighting';
import { useSightingDraftStore } from '../../stores/sightingDraftStore';

/** Leads back to the phone's sighting draft, when there is one. */
export function DraftReminder(): ReactElement | null {
  const openLogSighting = useOpenLogSighting();
  const draft = useSightingDraftStore((state) => state.draft);
  if (draft === null) return null;
  const { species } = draft.values;

  return (
    <Notice
      icon="file-edit-outline"
      title={species ? `Draft: ${getSpeciesName(species)}` : 'Draft sighting'}
      message="Not in your logbook yet."
      action={{ label: 'Continue', onPress: openLogSighting }}
    />
  );
}
