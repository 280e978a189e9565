import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/ui/EmptyState';
import { RecoveryLayout } from './RecoveryLayout';

export function NewerFormatScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecoveryLayout>
      <EmptyState
        icon="download"
        title={t('recovery.newerFormatTitle')}
        description={t('recovery.newerFormatDescription')}
      />
    </RecoveryLayout>
  );
}
