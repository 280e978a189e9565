import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

type NoMatchesProps = { onClear: () => void };

export function NoMatches({ onClear }: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" title={t('filter.noMatches')} description={t('filter.noMatchesHint')}>
      <Button label={t('filter.showAll')} variant="surface" onPress={onClear} />
    </EmptyState>
  );
}
