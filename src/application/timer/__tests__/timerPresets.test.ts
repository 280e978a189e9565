import { createCueContext } from '@/application/cues/__tests__/createCueContext';
import { loadRecords } from '@/application/storage/loadRecords';
import {
  deleteTimerPreset,
  renameTimerPreset,
  saveTimerPreset,
} from '@/application/timer/timerPresets';

const CONFIG = { workSec: 45, restSec: 15, rounds: 6, prepareSec: 5, voice: false };

function createContextWithPreset() {
  const context = createCueContext();
  return { context, presetId: saveTimerPreset(context, ' Circuit ', CONFIG).value.id };
}

function reloadPresets(context) {
  loadRecords(context);
  return [...context.stores.records.getState().timerPresets.values()];
}

describe('saveTimerPreset', () => {
  it('stores the configuration under the trimmed name', () => {
    const { context, presetId } = createContextWithPreset();

    expect(reloadPresets(context)).toEqual([{ ...CONFIG, id: presetId, name: 'Circuit' }]);
  });

  it.each([
    [' ', 'nameEmpty'],
    ['x'.repeat(21), 'nameTooLong'],
    ['CIRCUIT', 'nameDuplicate'],
    ['tabata', 'nameDuplicate'],
  ])('rejects the name "%s" with %s', (name, error) => {
    const { context } = createContextWithPreset();

    expect(saveTimerPreset(context, name, CONFIG)).toEqual({ ok: false, error });
  });

  it('reports a failed write', () => {
    const context = createCueContext();
    context.services.keyValueStorage.setWritesFailing(true);

    expect(saveTimerPreset(context, 'Circuit', CONFIG)).toEqual({
      ok: false,
      error: 'writeFailed',
    });
  });

  it('fails when the timer is not owned', () => {
    const context = createCueContext({ productIds: [] });

    expect(saveTimerPreset(context, 'Circuit', CONFIG)).toEqual({ ok: false, error: 'notOwned' });
  });
});

describe('renameTimerPreset', () => {
  it('accepts the same name in another case', () => {
    const { context, presetId } = createContextWithPreset();

    renameTimerPreset(context, presetId, 'CIRCUIT');

    expect(reloadPresets(context)).toMatchObject([{ name: 'CIRCUIT' }]);
  });

  it('rejects the name of another preset', () => {
    const { context, presetId } = createContextWithPreset();
    saveTimerPreset(context, 'Sprint', CONFIG);

    expect(renameTimerPreset(context, presetId, 'Sprint')).toEqual({
      ok: false,
      error: 'nameDuplicate',
    });
  });
});

describe('deleteTimerPreset', () => {
  it('removes the preset from storage', () => {
    const { context, presetId } = createContextWithPreset();

    deleteTimerPreset(context, presetId);

    expect(reloadPresets(context)).toEqual([]);
  });
});
