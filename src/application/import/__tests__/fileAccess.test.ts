import { createFakeClock } from '@dev/fakeClock';
import { createFakeFileStorage } from '@dev/fakeFileStorage';
import { readFile } from '@/application/import/fileAccess';

describe('readFile', () => {
  const services = { clock: createFakeClock(), fileStorage: createFakeFileStorage() };
  services.fileStorage.files.set('file', Uint8Array.of(1, 2));

  it('lets other tasks run between reads once its time slice has elapsed', async () => {
    const otherTask = jest.fn();

    await readFile(services, 'file', new AbortController().signal, async (reader) => {
      await reader.readBytes(0, 1);
      setTimeout(otherTask, 0);
      services.clock.advanceMonotonic(16);
      await reader.readBytes(1, 1);
    });

    expect(otherTask).toHaveBeenCalled();
  });

  it('rejects the first read after an abort', async () => {
    const abortController = new AbortController();

    const result = readFile(services, 'file', abortController.signal, (reader) => {
      abortController.abort();
      return reader.readBytes(0, 1);
    });

    await expect(result).rejects.toThrow('Reading file was aborted');
  });
});
