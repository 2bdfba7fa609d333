/**
 * Logs that `operation` failed. Only the error's class name is written: a
 * message can quote a URL, a clipboard value or recognized text.
 */
export function logError(operation: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : typeof error;
  // eslint-disable-next-line no-console
  console.warn(`${operation} failed with ${errorName}`);
}
