import type { AppContext } from '@/application/AppContext';
import { showUndoToast } from '@/application/reportResult';
import { createFailure, SUCCESS } from '@/domain/result';
import type { TimerSession } from '@/domain/timer/timerSession';
import { i18n } from '@/i18n/i18n';
import { isTimerOwned } from './timerControls';

/** Offers to restore a stopped or replaced `session`, which continues as if it had kept running. */
export function offerTimerUndo(context: AppContext, session: TimerSession): void {
  showUndoToast(context, i18n.t('timer.stopped'), () => {
    if (!isTimerOwned(context)) return createFailure('notOwned');
    context.stores.timer.setState({ session });
    return SUCCESS;
  });
}
