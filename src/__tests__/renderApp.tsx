import { act, render } from '@testing-library/react-native';
import { App } from '@/App';
import { LIBRARY_RECORDS } from '@/application/__tests__/libraryRecords';
import { createTestApplication } from '@/application/__tests__/createTestContext';
import { addOnAdSlot } from '@/components/addOnAdSlot';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

export function advanceTime(durationMs = 10) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app, as the phone's components, on fake services and fake timers. */
export async function renderApp({ adSlot = addOnAdSlot, ...options } = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  const application = createTestApplication({ ...LIBRARY_RECORDS, ...options });
  render(<App application={application} adSlot={adSlot} />);
  await advanceTime();
  return application;
}
