import { AppState } from 'react-native';
import { createDeviceAppLifecycle } from '@/services/app-lifecycle/deviceAppLifecycle';

function collectEvents(initialState, laterStates) {
  AppState.currentState = initialState;
  const events = [];
  createDeviceAppLifecycle().subscribe((event) => events.push(event));
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  laterStates.forEach((state) => handleChange(state));
  return events;
}

describe('createDeviceAppLifecycle', () => {
  it('emits one event for each move between foreground and background', () => {
    const events = collectEvents('active', ['inactive', 'background', 'inactive', 'active']);

    expect(events).toEqual(['background', 'foreground']);
  });

  it('emits nothing when a system sheet opens and closes', () => {
    expect(collectEvents('active', ['inactive', 'active'])).toEqual([]);
  });

  it('emits foreground after a launch in the background', () => {
    expect(collectEvents('background', ['active'])).toEqual(['foreground']);
  });

  it('ignores a repeated state', () => {
    expect(collectEvents('active', ['background', 'background'])).toEqual(['background']);
  });
});
