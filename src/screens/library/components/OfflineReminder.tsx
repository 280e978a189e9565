import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getOfflineReminderDays } from '@/application/purchases/access';
import { useRenderAfter } from '@/hooks/useRenderAfter';
import { useContextState } from '@/hooks/useStoreState';
import { NoticeCard } from '@/ui/NoticeCard';

const REFRESH_INTERVAL_MS = 5000;

export function OfflineReminder(): ReactElement | null {
  const { t } = useTranslation();
  const remainingDays = useContextState(getOfflineReminderDays);
  useRenderAfter(REFRESH_INTERVAL_MS);
  if (remainingDays === null) return null;

  const title =
    remainingDays === 0
      ? t('offline.expiredTitle')
      : t('offline.reminderTitle', { count: remainingDays });
  return (
    <NoticeCard
      icon="cloudOff"
      title={title}
      description={t('errors.offlineVerificationRequired')}
    />
  );
}
