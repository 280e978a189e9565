import { LIBRARY_RECORDS, listTempoPercents } from '@/application/__tests__/libraryRecords';
import { createTestContext } from '@/application/__tests__/createTestContext';
import {
  applyTargetBpm,
  setEntryTempos,
  setTappedBpm,
  setTrackTempo,
} from '@/application/library/tempo';
import { createTrack } from '@/domain/__tests__/recordFactories';

const ENTRY_IDS = ['a1', 'b1', 'a2', 'c1'];

describe('setEntryTempos', () => {
  it('leaves the other entries of the same track unchanged', () => {
    const context = createTestContext(LIBRARY_RECORDS);

    setEntryTempos(context, 'step', [{ id: 'a1', tempoPercent: 9 }]);

    expect([listTempoPercents(context), listTempoPercents(context, 'ride')]).toEqual([
      [9, 20, -10, 0],
      [0],
    ]);
  });
});

describe('applyTargetBpm', () => {
  it('changes only the selected entries', () => {
    const context = createTestContext(LIBRARY_RECORDS);

    applyTargetBpm(context, 'step', ['a1', 'a2'], 140);

    expect(listTempoPercents(context)).toEqual([9, 20, 9, 0]);
  });

  it('counts and skips an entry that cannot reach the target', () => {
    const context = createTestContext(LIBRARY_RECORDS);
    setTappedBpm(context, 'b', 104);

    const result = applyTargetBpm(context, 'step', ENTRY_IDS, 140);

    expect(result.value).toMatchObject({ matchedCount: 3, skippedCount: 1 });
    expect(listTempoPercents(context)).toEqual([9, 20, 9, 9]);
  });

  it('keeps a later edit of a skipped entry on undo', () => {
    const context = createTestContext(LIBRARY_RECORDS);
    setTappedBpm(context, 'b', 104);
    const { undo } = applyTargetBpm(context, 'step', ENTRY_IDS, 140).value;
    setEntryTempos(context, 'step', [{ id: 'b1', tempoPercent: 7 }]);

    undo();

    expect(listTempoPercents(context)).toEqual([0, 7, -10, 0]);
  });

  it('restores each previous tempo on undo', () => {
    const context = createTestContext(LIBRARY_RECORDS);

    applyTargetBpm(context, 'step', ENTRY_IDS, 140).value.undo();

    expect(listTempoPercents(context)).toEqual([0, 20, -10, 0]);
  });
});

describe('setTappedBpm', () => {
  it("requests a new beat grid and keeps the user's block anchors", () => {
    const track = createTrack({
      beatGridStatus: 'done',
      blockStartsMs: [0],
      blockAnchorsMs: [900],
    });
    const context = createTestContext({ tracks: [track] });

    setTappedBpm(context, track.id, 96.2);

    expect(context.stores.records.getState().tracks.get(track.id)).toMatchObject({
      originalBpm: 96.2,
      bpmSource: 'tapped',
      beatGridStatus: 'pending',
      blockStartsMs: null,
      blockAnchorsMs: [900],
    });
  });
});

describe('the tempo lock after a restart', () => {
  it.each([
    ['setTrackTempo', (context) => setTrackTempo(context, 'a', 5)],
    [
      'setEntryTempos',
      (context) => setEntryTempos(context, 'step', [{ id: 'a1', tempoPercent: 5 }]),
    ],
    ['applyTargetBpm', (context) => applyTargetBpm(context, 'step', ENTRY_IDS, 140)],
    ['setTappedBpm', (context) => setTappedBpm(context, 'a', 100)],
  ])('blocks %s', (_, runOperation) => {
    const { services } = createTestContext({ ...LIBRARY_RECORDS, settings: { tempoLocked: true } });
    const context = createTestContext({ services });
    const previousRecords = context.stores.records.getState();

    expect(runOperation(context)).toEqual({ ok: false, error: 'tempoLocked' });
    expect(context.stores.records.getState()).toBe(previousRecords);
  });
});
