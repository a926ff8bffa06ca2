import { MINUTE_MS } from '@reefcall/core/time/durations';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns the current time. It updates every minute, when the app returns to the foreground, and exactly at
 * each of `deadlines`, such as a Beacon's `expiresAt`.
 */
export function useCurrentTime(deadlines: (number | null | undefined)[] = []): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  const futureDeadlines = deadlines.flatMap((deadline) =>
    deadline && deadline > currentTime ? [deadline] : [],
  );
  const nextUpdateTime = Math.min(currentTime + MINUTE_MS, ...futureDeadlines);

  useEffect(() => {
    // A timer can fire a millisecond early, so the new time is at least `nextUpdateTime`.
    const timer = setTimeout(
      () => setCurrentTime(Math.max(Date.now(), nextUpdateTime)),
      nextUpdateTime - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [nextUpdateTime]);

  useEffect(() => focusManager.subscribe(() => setCurrentTime(Date.now())), []);

  return currentTime;
}
