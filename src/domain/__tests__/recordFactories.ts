import { INITIAL_TRACK_FIELDS } from '@/domain/tracks/track';

let recordCount = 0;

function createRecordId(prefix) {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

export function createTrack({ id = createRecordId('track'), ...overrides } = {}) {
  return {
    ...INITIAL_TRACK_FIELDS,
    id,
    fileUri: `audio/${id}.mp3`,
    source: 'files',
    title: `Title of ${id}`,
    artist: null,
    artworkUri: null,
    durationMs: 180_000,
    originalBpm: 128,
    bpmSource: 'detected',
    beatGridStatus: 'failed',
    addedAt: 1_700_000_000_000,
    ...overrides,
  };
}

export function createEntry(overrides = {}) {
  return { id: createRecordId('entry'), trackId: 'track', tempoPercent: 0, ...overrides };
}

export function createPlaylistRecord({ id = createRecordId('playlist'), ...overrides } = {}) {
  return {
    id,
    name: `Name of ${id}`,
    favourite: false,
    createdAt: 1_700_000_000_000,
    lastPlayedAt: null,
    tagIds: [],
    entries: [],
    ...overrides,
  };
}

export function createMarker(overrides = {}) {
  return { id: createRecordId('marker'), positionMs: 0, label: '', ...overrides };
}
