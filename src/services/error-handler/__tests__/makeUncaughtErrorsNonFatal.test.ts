import { makeUncaughtErrorsNonFatal } from '@/services/error-handler/makeUncaughtErrorsNonFatal';

it('reports a fatal error to the previous handler as non-fatal', () => {
  const reportError = jest.fn();
  const error = new Error('Simulated callback failure');
  ErrorUtils.setGlobalHandler(reportError);

  makeUncaughtErrorsNonFatal();
  ErrorUtils.reportFatalError(error);

  expect(reportError).toHaveBeenCalledWith(error, false);
});
