/** Lets requests under way finish when the process is asked to stop. Asking again ends it. */
export function closeOnSignals(close: () => Promise<unknown>): void {
  process.once('SIGINT', close);
  process.once('SIGTERM', close);
}
