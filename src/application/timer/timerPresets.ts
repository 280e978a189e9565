import type { AppContext } from '@/application/AppContext';
import {
  deleteRecord,
  saveRecord,
  updateRecord,
  type WriteError,
  type WriteResult,
} from '@/application/storage/saveRecords';
import { createFailure, createSuccess, type Result } from '@/domain/result';
import { validateName, type NameError } from '@/domain/text/validateName';
import { BUILT_IN_PRESET_IDS } from '@/domain/timer/builtInPresets';
import {
  clampTimerConfig,
  MAX_PRESET_NAME_LENGTH,
  type TimerConfig,
  type TimerPreset,
} from '@/domain/timer/timerPreset';
import { i18n } from '@/i18n/i18n';
import { isTimerOwned } from './timerControls';

function validatePresetName(
  { stores }: AppContext,
  presetId: string,
  name: string,
): Result<string, NameError> {
  const builtInNames = BUILT_IN_PRESET_IDS.map((id) => i18n.t(`timer.presets.${id}`));
  const savedNames = [...stores.records.getState().timerPresets.values()]
    .filter((preset) => preset.id !== presetId)
    .map((preset) => preset.name);
  return validateName(name, MAX_PRESET_NAME_LENGTH, [...builtInNames, ...savedNames]);
}

export function saveTimerPreset(
  context: AppContext,
  name: string,
  config: TimerConfig,
): Result<TimerPreset, NameError | WriteError | 'notOwned'> {
  if (!isTimerOwned(context)) return createFailure('notOwned');

  const id = context.services.createId();
  const nameResult = validatePresetName(context, id, name);
  if (!nameResult.ok) return nameResult;

  const preset = { ...clampTimerConfig(config), id, name: nameResult.value };
  const writeResult = saveRecord(context, 'timerPresets', preset);
  return writeResult.ok ? createSuccess(preset) : writeResult;
}

export function renameTimerPreset(
  context: AppContext,
  presetId: string,
  name: string,
): Result<undefined, NameError | WriteError> {
  const nameResult = validatePresetName(context, presetId, name);
  if (!nameResult.ok) return nameResult;
  return updateRecord(context, 'timerPresets', presetId, () => ({ name: nameResult.value }));
}

export function deleteTimerPreset(context: AppContext, presetId: string): WriteResult {
  return deleteRecord(context, 'timerPresets', presetId);
}
