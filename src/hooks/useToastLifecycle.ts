import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { dismissToast } from '@/application/showToast';
import { useApplication } from './useApplication';

const TOAST_DURATION_MS = 5000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Announces each toast to screen readers and dismisses it after its duration. */
export function useToastLifecycle(): void {
  const application = useApplication();

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = application.stores.toast.subscribe(({ toast }) => {
      clearTimeout(timeout);
      if (toast === null) return;
      AccessibilityInfo.announceForAccessibility(toast.message);
      const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
      timeout = setTimeout(() => dismissToast(application), durationMs);
    });
    return () => {
      dismissToast(application);
      unsubscribe();
    };
  }, [application]);
}
