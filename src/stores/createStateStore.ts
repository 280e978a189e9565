import { createStore, type StoreApi } from 'zustand/vanilla';

/**
 * Logs the exception of a listener instead of passing it to the caller of `setState`, so that a
 * fault in cues or purchases cannot interrupt a playback transition.
 */
export function createStateStore<State>(initialState: NoInfer<State>): StoreApi<State> {
  const store = createStore<State>(() => initialState);
  return {
    ...store,
    subscribe: (listener) =>
      store.subscribe((state, previousState) => {
        try {
          listener(state, previousState);
        } catch (error) {
          console.error('A store listener threw an exception', error);
        }
      }),
  };
}
