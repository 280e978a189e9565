import { createFakeServices } from '@dev/createFakeServices';
import { createApplication } from '@/application/createApplication';
import { loadRecords } from '@/application/storage/loadRecords';
import { saveRecord, updateSettings } from '@/application/storage/saveRecords';
import { createStores } from '@/stores/createStores';

/**
 * Returns an `AppContext` on fake services, without controllers. `services` replaces single fakes.
 * `settings` and the arrays `tracks`, `playlists`, `tags` and `timerPresets` are stored first.
 */
export function createTestContext({ services = {}, settings = undefined, ...collections } = {}) {
  const context = { services: { ...createFakeServices(), ...services }, stores: createStores() };
  loadRecords(context);
  if (settings) updateSettings(context, settings);
  for (const [name, records] of Object.entries(collections)) {
    records.forEach((record) => saveRecord(context, name, record));
  }
  return context;
}

/** Starts the real application on the records of `options`, with a file for each track. */
export function createTestApplication(options = {}) {
  const { services } = createTestContext(options);
  options.tracks?.forEach(({ fileUri }) =>
    services.fileStorage.files.set(fileUri, Uint8Array.of(1)),
  );
  return createApplication(services);
}
