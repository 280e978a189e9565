import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeAudioDecoder } from '@dev/fakeAudioDecoder';
import { createTestContext } from '@/application/__tests__/createTestContext';
import { createImportQueue } from '@/application/import/createImportQueue';
import { recoverFiles } from '@/application/storage/recoverFiles';
import { createId3Frame, createId3Tag, joinBytes } from '@/domain/import/__tests__/byteFactories';

/** Short and silent, so that the analysis of each file takes almost no time. */
export const DECODED_AUDIO = { bpm: null, durationMs: 100, leadingSilenceMs: 100 };

/** `scripts/generateImportFixtures.ts` defines each file. */
export function readFixture(fileName) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)));
}

export function createPictureFrame(pictureType, imageBytes) {
  return createId3Frame('APIC', joinBytes('\0image/jpeg\0', [pictureType, 0], imageBytes));
}

/** Returns an MP3 file with a cover and one ID3 text frame for each entry of `textByFrameId`. */
export function createTaggedMp3(textByFrameId) {
  const frames = Object.entries(textByFrameId).map(([id, text]) => createId3Frame(id, `\0${text}`));
  const cover = createPictureFrame(3, readFixture('front.jpg'));
  return joinBytes(createId3Tag([...frames, cover]), readFixture('untagged.mp3'));
}

/** Returns an import queue on `createTestContext(options)`, with accessors for its results. */
export function createImportFixture({ services = {}, ...options } = {}) {
  const context = createTestContext({
    ...options,
    services: {
      audioDecoder: createFakeAudioDecoder(() => DECODED_AUDIO),
      ...services,
    },
  });
  const { fileStorage } = context.services;
  const queue = createImportQueue(context, recoverFiles(context));
  const getItems = () => context.stores.imports.getState().items;
  const addSource = (name, bytes = readFixture('untagged.mp3')) =>
    fileStorage.addSource(name, bytes);

  /** Each file is a `SourceFile`, or the name of an untagged MP3 file. */
  function importFiles(files, playlistId = undefined) {
    const sources = files.map((file) => (typeof file === 'string' ? addSource(file) : file));
    queue.enqueueFiles(sources, playlistId);
    return queue.waitUntilIdle();
  }

  function answerFirstDuplicate(answer, answerOptions = undefined) {
    const { id } = getItems().find(({ status }) => status === 'duplicate');
    queue.resolveDuplicate(id, answer, answerOptions);
    return queue.waitUntilIdle();
  }

  function waitForStatus(itemIndex, status) {
    return new Promise((resolve) => {
      context.stores.imports.subscribe(({ items }) => {
        if (items[itemIndex]?.status === status) resolve();
      });
    });
  }

  return {
    context,
    fileStorage,
    queue,
    addSource,
    importFiles,
    answerFirstDuplicate,
    waitForStatus,
    getItems,
    getStatuses: () => getItems().map((item) => item.reason ?? item.status),
    getTracks: () => [...context.stores.records.getState().tracks.values()],
    getStoredPaths: () => [...fileStorage.files.keys()].sort(),
  };
}
