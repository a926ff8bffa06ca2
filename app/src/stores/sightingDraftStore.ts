import type { SightingFormValues } from '@reefcall/core/sightings/sightingForm';
import type { UnitSystem } from '@reefcall/core/units/units';

import { createPersistedStore } from './persistedStore';

export interface SightingDraft {
  /** Kept with the draft, so a retry after a restart still saves the same sighting. */
  requestId: string;
  /** The units of `values.depth`, which a later change in Settings must not reinterpret. */
  units: UnitSystem;
  values: SightingFormValues;
}

interface SightingDraftState {
  draft: SightingDraft | null;
  /** The photo's name in the `DraftFileStore`. Its URI changes when iOS updates the app. */
  photoFileName: string | null;
}

export const useSightingDraftStore = createPersistedStore<SightingDraftState>({
  name: 'sightingDraft',
  scope: 'user',
  initialState: { draft: null, photoFileName: null },
});
