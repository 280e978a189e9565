import type { Result } from '@/domain/result';
import { i18n } from '@/i18n/i18n';
import type { ErrorCode } from '@/i18n/resources';
import type { AppContext } from './AppContext';
import { showToast } from './showToast';

/** Shows the error of a failed `result` as a toast. Returns whether `result` is a success. */
export function reportResult<Value>(
  context: AppContext,
  result: Result<Value, ErrorCode>,
): result is { ok: true; value: Value } {
  if (!result.ok) showToast(context, { message: i18n.t(`errors.${result.error}`) });
  return result.ok;
}

export function showUndoToast(
  context: AppContext,
  message: string,
  undo: () => Result<unknown, ErrorCode>,
): void {
  const action = { label: i18n.t('common.undo'), onPress: () => reportResult(context, undo()) };
  showToast(context, { message, action });
}
