import type { Services } from '@/services/Services';
import type { Stores } from '@/stores/createStores';

/** The first parameter of every operation. */
export type AppContext = {
  services: Services;
  stores: Stores;
};
