import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { getItemId } from '@/ui/CardList';
import { ListSheet } from '@/ui/overlay/ListSheet';
import { ProgressBar } from '@/ui/ProgressBar';
import { DuplicatePrompt } from './DuplicatePrompt';
import { ImportItemRow } from './ImportItemRow';
import { useImportSummary } from './useImportSummary';

const DUPLICATE_PROMPT_HEIGHT = 120;

type ImportProgressSheetProps = { onClose: () => void };

export function ImportProgressSheet({ onClose }: ImportProgressSheetProps): ReactElement {
  const { t } = useTranslation();
  const { importQueue } = useApplication();
  const items = useStoreState('imports', (state) => state.items);
  const { title, description, itemCount, finishedCount } = useImportSummary();
  const duplicate = items.find(({ status }) => status === 'duplicate');

  function renderFooter(): ReactElement {
    if (duplicate)
      return <DuplicatePrompt item={duplicate} canApplyToAll={itemCount - finishedCount > 1} />;
    if (finishedCount === itemCount) return <Button label={t('common.done')} onPress={onClose} />;
    return (
      <ButtonRow>
        <Button label={t('common.cancel')} variant="tonal" onPress={importQueue.cancelImports} />
        <Button label={t('import.hide')} variant="tonal" onPress={onClose} />
      </ButtonRow>
    );
  }

  return (
    <ListSheet
      title={title}
      subtitle={description}
      pinnedHeader={<ProgressBar label={title} value={finishedCount} maximum={itemCount} />}
      items={items}
      getKey={getItemId}
      renderItem={(item) => <ImportItemRow item={item} />}
      extraHeight={duplicate ? DUPLICATE_PROMPT_HEIGHT : 0}
      footer={renderFooter()}
      onClose={onClose}
    />
  );
}
