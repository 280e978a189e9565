import type { Toast } from '@/stores/toastState';
import type { AppContext } from './AppContext';

/** Replaces the visible toast. */
export function showToast({ stores }: AppContext, toast: Toast): void {
  stores.toast.setState({ toast });
}

export function dismissToast({ stores }: AppContext): void {
  stores.toast.setState({ toast: null });
}
