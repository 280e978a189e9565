import type { StoreApi } from 'zustand/vanilla';
import { IDLE_PLAYBACK_SESSION, type PlaybackSession } from '@/domain/playback/playbackSession';
import { EMPTY_RECORDS, type Records } from '@/domain/records';
import { createStateStore } from './createStateStore';
import { INITIAL_IMPORT_STATE, type ImportState } from './importState';
import { INITIAL_PURCHASE_STATE, type PurchaseState } from './purchaseState';
import { INITIAL_STORAGE_STATUS, type StorageStatus } from './storageStatus';
import { INITIAL_TIMER_STATE, type TimerState } from './timerState';
import type { ToastState } from './toastState';

export type StoreStates = {
  /** Mirrors storage: it changes only after a write has succeeded. */
  records: Records;
  storageStatus: StorageStatus;
  playback: PlaybackSession;
  timer: TimerState;
  imports: ImportState;
  purchases: PurchaseState;
  network: { isOnline: boolean };
  /** Player's toggle. Null until the user changes it, while the default from Settings applies. */
  display: { keepScreenOn: boolean | null };
  toast: ToastState;
};

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

export function createStores(): Stores {
  return {
    records: createStateStore(EMPTY_RECORDS),
    storageStatus: createStateStore(INITIAL_STORAGE_STATUS),
    playback: createStateStore(IDLE_PLAYBACK_SESSION),
    timer: createStateStore(INITIAL_TIMER_STATE),
    imports: createStateStore(INITIAL_IMPORT_STATE),
    purchases: createStateStore(INITIAL_PURCHASE_STATE),
    network: createStateStore({ isOnline: true }),
    display: createStateStore({ keepScreenOn: null }),
    toast: createStateStore({ toast: null }),
  };
}
