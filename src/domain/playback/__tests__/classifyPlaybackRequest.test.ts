import { createEntry } from '@/domain/__tests__/recordFactories';
import { classifyPlaybackRequest } from '@/domain/playback/classifyPlaybackRequest';

describe('classifyPlaybackRequest', () => {
  it.each([
    ['ended', 'step', { playlistId: 'ride' }, 'start'],
    ['playing', 'step', { playlistId: 'ride' }, 'confirm'],
    ['paused', 'step', { playlistId: null, entryId: 'other' }, 'confirm'],
    ['playing', null, { playlistId: 'ride' }, 'confirm'],
    ['paused', null, { playlistId: 'ride' }, 'start'],
    ['playing', 'step', { playlistId: 'step' }, 'continue'],
    ['paused', 'step', { playlistId: 'step', entryId: 'current' }, 'continue'],
    ['playing', 'step', { playlistId: 'step', entryId: 'other' }, 'confirm'],
    ['paused', 'step', { playlistId: 'step', entryId: 'other' }, 'start'],
    ['paused', 'step', { playlistId: 'step' }, 'offerResume'],
    ['playing', null, { playlistId: null, entryId: 'other' }, 'start'],
  ])(
    'while %s in playlist %s, classifies %j as %s',
    (state, playlistId, request, expectedClass) => {
      const session = { state, playlistId, queue: [createEntry({ id: 'current' })], queueIndex: 0 };

      expect(classifyPlaybackRequest(session, request)).toBe(expectedClass);
    },
  );
});
