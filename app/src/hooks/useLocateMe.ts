import type { Position } from '@reefcall/core/geo/position';

import { useServices } from '../services/appServices';
import { useDevicePosition } from './useDevicePosition';
import { useFeedback } from './useFeedback';

interface LocateMe {
  isLocating: boolean;
  locateDevice: () => Promise<void>;
}

/** Passes the phone's position to `onLocated` on request, or shows why it is unavailable. */
export function useLocateMe(onLocated: (position: Position) => void): LocateMe {
  const { openSettings } = useServices();
  const { showMessage } = useFeedback();
  const { isLocating, requestPosition } = useDevicePosition();

  async function locateDevice(): Promise<void> {
    const result = await requestPosition();
    if (result.status === 'located') {
      onLocated(result.position);
    } else if (result.status === 'denied') {
      showMessage('Location is off for Reefcall.', { label: 'Settings', onPress: () => void openSettings() });
    } else {
      showMessage('Your position is unavailable. Check that location is on, then try again.');
    }
  }

  return { isLocating, locateDevice };
}
