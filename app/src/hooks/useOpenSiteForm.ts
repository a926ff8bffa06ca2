import { useNavigation } from '@react-navigation/native';
import type { Position } from '@reefcall/core/geo/position';

import { useWriteGate } from './useWriteGate';

/** Returns a function that opens the form for a new site at a position, after sign-in if necessary. */
export function useOpenSiteForm(): (position: Position) => void {
  const navigation = useNavigation();
  const { runGatedAction } = useWriteGate();
  return (position) =>
    runGatedAction({ reason: 'add a site', onAllowed: () => navigation.navigate('SiteForm', { position }) });
}
