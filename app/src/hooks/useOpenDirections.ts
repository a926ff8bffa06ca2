import type { Position } from '@reefcall/core/geo/position';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { useFeedback } from './useFeedback';

function getDirectionsUrl({ lat, lng }: Position): string {
  return Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${lat},${lng}` : `geo:0,0?q=${lat},${lng}`;
}

/** Returns a function that opens `destination` in the phone's maps app. */
export function useOpenDirections(): (destination: Position) => void {
  const { showMessage } = useFeedback();
  return (destination) =>
    void openURL(getDirectionsUrl(destination)).catch(() => showMessage('Directions need a maps app.'));
}
