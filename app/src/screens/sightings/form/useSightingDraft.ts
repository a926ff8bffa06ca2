import {
  createEmptySightingValues,
  hasDraftContent,
  type SightingFormValues,
} from '@reefcall/core/sightings/sightingForm';
import type { UnitSystem } from '@reefcall/core/units/units';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../services/appServices';
import type { DraftFileStore } from '../../../services/draftFiles/draftFileStore';
import { useSightingDraftStore, type SightingDraft } from '../../../stores/sightingDraftStore';

interface InitialDraft extends SightingDraft {
  isRestored: boolean;
}

interface DraftEditor {
  /** The draft as it was when the form opened. */
  initialDraft: InitialDraft;
  saveValues: (values: SightingFormValues) => void;
  /** Replaces the draft's photo with a copy of `uri`, and returns the copy's URI. */
  savePhoto: (uri: string) => Promise<string | null>;
  /** Deletes the draft and its photo. After that, `saveValues` does nothing. */
  deleteDraft: () => void;
}

function loadDraft(draftFiles: DraftFileStore, units: UnitSystem): InitialDraft {
  const { draft, photoFileName } = useSightingDraftStore.getState();
  if (draft === null) {
    return {
      requestId: randomUUID(),
      units,
      values: createEmptySightingValues(Date.now()),
      isRestored: false,
    };
  }
  const photoUri = photoFileName && draftFiles.getFileUri(photoFileName);
  return { ...draft, values: { ...draft.values, photoUri }, isRestored: true };
}

/** Restores the phone's sighting draft, or starts one. */
export function useSightingDraft(): DraftEditor {
  const { draftFiles } = useServices();
  const { units } = useFormatters();
  const [initialDraft] = useState(() => loadDraft(draftFiles, units));
  const isDeletedRef = useRef(false);

  function replacePhotoFile(photoFileName: string | null): void {
    const previousFileName = useSightingDraftStore.getState().photoFileName;
    useSightingDraftStore.setState({ photoFileName });
    // Sign-out deletes a file that cannot be deleted now.
    if (previousFileName !== null) draftFiles.deleteFile(previousFileName).catch(noop);
  }

  function saveValues(values: SightingFormValues): void {
    if (isDeletedRef.current) return;
    const draft = { requestId: initialDraft.requestId, units: initialDraft.units, values };
    useSightingDraftStore.setState({ draft: hasDraftContent(values) ? draft : null });
  }

  async function savePhoto(uri: string): Promise<string | null> {
    const fileName = await draftFiles.saveFile(uri);
    replacePhotoFile(fileName);
    return draftFiles.getFileUri(fileName);
  }

  function deleteDraft(): void {
    isDeletedRef.current = true;
    useSightingDraftStore.setState({ draft: null });
    replacePhotoFile(null);
  }

  return { initialDraft, saveValues, savePhoto, deleteDraft };
}
