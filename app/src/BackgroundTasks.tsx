/** Runs the work that continues whichever screen is open. */
export function BackgroundTasks(): null {
  return null;
}
