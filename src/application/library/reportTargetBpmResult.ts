import type { AppContext } from '@/application/AppContext';
import { reportResult, showUndoToast } from '@/application/reportResult';
import { joinDetails } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { TargetBpmResult } from './tempo';

/** Shows the error, or the counts with an offer to undo. Returns whether `result` is a success. */
export function reportTargetBpmResult(context: AppContext, result: TargetBpmResult): boolean {
  if (!reportResult(context, result)) return false;

  const { matchedCount, skippedCount, undo } = result.value;
  const message = joinDetails(
    i18n.t('pace.applied', { count: matchedCount }),
    skippedCount > 0 && i18n.t('pace.unchangedCount', { total: skippedCount }),
  );
  showUndoToast(context, message, undo);
  return true;
}
