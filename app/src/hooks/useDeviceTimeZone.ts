import { MINUTE_MS } from '@reefcall/core/time/durations';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** A `DateTimeFormat` keeps the time zone in which it was constructed, so each call constructs one. */
function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** React Native has no event for a change of time zone. */
function pollTimeZone(checkTimeZone: () => void): () => void {
  const timer = setInterval(checkTimeZone, MINUTE_MS);
  const unsubscribeFromFocus = focusManager.subscribe(checkTimeZone);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** Returns the phone's IANA time zone. It updates every minute, and when the app returns to the foreground. */
export function useDeviceTimeZone(): string {
  return useSyncExternalStore(pollTimeZone, getDeviceTimeZone);
}
