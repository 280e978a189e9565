/** React Native terminates the process, and with it the music, when any callback throws. */
export function makeUncaughtErrorsNonFatal(): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error) => reportError(error, false));
}
