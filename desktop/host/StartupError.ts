/** A failure that the viewer can correct. Its message is printed without a stack trace. */
export class StartupError extends Error {
  override name = 'StartupError';
}
