import type { UnitSystem } from '@reefcall/core/units/units';

import { createPersistedStore } from './persistedStore';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** `system` follows the phone's region. */
  units: 'system' | UnitSystem;
}

export const usePreferencesStore = createPersistedStore<Preferences>({
  name: 'preferences',
  scope: 'device',
  initialState: { appearance: 'system', units: 'system' },
});
