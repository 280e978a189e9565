import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppContext } from '@/application/AppContext';
import type { StoreStates } from '@/stores/createStores';
import { useApplication } from './useApplication';

/** Subscribes to one store. The component re-renders when the selection changes shallowly. */
export function useStoreState<Name extends keyof StoreStates, Selection>(
  storeName: Name,
  select: (state: StoreStates[Name]) => Selection,
): Selection {
  const store = useApplication().stores[storeName];
  return useStore(
    store,
    useShallow(() => select(store.getState())),
  );
}

/** Like `useStoreState`, for a selector that reads several stores. */
export function useContextState<Selection>(select: (context: AppContext) => Selection): Selection {
  const application = useApplication();
  const selectShallowly = useShallow(select);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = Object.values(application.stores).map((store) =>
        store.subscribe(onChange),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [application],
  );
  return useSyncExternalStore(subscribe, () => selectShallowly(application));
}
