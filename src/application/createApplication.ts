import type { Services } from '@/services/Services';
import { createStores } from '@/stores/createStores';
import type { AppContext } from './AppContext';
import { loadRecords } from './storage/loadRecords';

export type Application = AppContext;

/** Runs once, outside React, because playback and cues continue while no screen is mounted. */
export function createApplication(services: Services): Application {
  const context: AppContext = { services, stores: createStores() };
  loadRecords(context);
  return context;
}
