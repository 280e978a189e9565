import { act, render } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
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
export async function renderApp({ fontScale = 1, ...options } = {}) {
  const dimensions = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window: dimensions, screen: dimensions });
  jest.useFakeTimers();
  jest.clearAllTimers();
  const application = createTestApplication({ ...LIBRARY_RECORDS, ...options });
  render(<App application={application} adSlot={addOnAdSlot} />);
  await advanceTime();
  return application;
}
