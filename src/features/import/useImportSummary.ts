import { useTranslation } from 'react-i18next';
import { useStoreState } from '@/hooks/useStoreState';
import { joinDetails } from '@/i18n/format';
import { isImportFinished } from '@/stores/importState';

type ImportSummary = {
  title: string;
  description: string;
  itemCount: number;
  finishedCount: number;
};

export function useImportSummary(): ImportSummary {
  const { t } = useTranslation();
  const counts = useStoreState('imports', ({ items }) => ({
    itemCount: items.length,
    finishedCount: items.filter(isImportFinished).length,
    doneCount: items.filter(({ status }) => status === 'done').length,
    failedCount: items.filter(({ status }) => status === 'failed').length,
    hasDuplicate: items.some(({ status }) => status === 'duplicate'),
  }));
  const { itemCount, finishedCount, doneCount, failedCount, hasDuplicate } = counts;
  const skippedCount = finishedCount - doneCount - failedCount;
  const isFinished = finishedCount === itemCount;

  return {
    itemCount,
    finishedCount,
    title: isFinished ? t('import.finished') : t('import.importing'),
    description: joinDetails(
      isFinished
        ? t('import.doneCount', { total: doneCount })
        : t('common.progress', { current: finishedCount, total: itemCount }),
      failedCount > 0 && t('import.failedCount', { total: failedCount }),
      skippedCount > 0 && t('import.skippedCount', { total: skippedCount }),
      hasDuplicate && t('import.needsAnswer'),
    ),
  };
}
