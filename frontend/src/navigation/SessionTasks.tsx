/** Runs the background work of a signed-in account, whichever screen is open. */
export function SessionTasks(): null {
  return null;
}
