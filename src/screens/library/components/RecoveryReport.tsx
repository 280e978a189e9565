import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { dismissRecoveryReport } from '@/application/storage/loadRecords';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';
import { Chip } from '@/ui/Chip';
import { NoticeCard } from '@/ui/NoticeCard';

export function RecoveryReport(): ReactElement | null {
  const { t } = useTranslation();
  const application = useApplication();
  const { restoredRecordCount, invalidRecordCount } = useStoreState(
    'storageStatus',
    (status) => status,
  );
  const messages = [
    restoredRecordCount > 0 && t('recovery.restored'),
    invalidRecordCount > 0 && t('recovery.invalid', { count: invalidRecordCount }),
  ].filter(Boolean);
  if (messages.length === 0) return null;

  return (
    <NoticeCard
      icon="circleAlert"
      title={t('recovery.reportTitle')}
      description={messages.join('\n')}
    >
      <Chip label={t('common.dismiss')} onPress={() => dismissRecoveryReport(application)} />
    </NoticeCard>
  );
}
