import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '@/hooks/useApplication';
import type { ImportItem } from '@/stores/importState';
import { AlertText } from '@/ui/AlertText';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Divider } from '@/ui/Divider';
import { SwitchRow } from '@/ui/SwitchRow';

type DuplicatePromptProps = { item: ImportItem; canApplyToAll: boolean };

export function DuplicatePrompt({ item, canApplyToAll }: DuplicatePromptProps): ReactElement {
  const { t } = useTranslation();
  const { resolveDuplicate } = useApplication().importQueue;
  const [applyToAll, setApplyToAll] = useState(false);

  return (
    <>
      <Divider />
      <AlertText isError={false} message={t('import.duplicateQuestion', { title: item.name })} />
      {canApplyToAll && (
        <SwitchRow label={t('import.applyToAll')} isChecked={applyToAll} onChange={setApplyToAll} />
      )}
      <ButtonRow>
        <Button
          label={t('import.keepBoth')}
          variant="tonal"
          onPress={() => resolveDuplicate(item.id, 'keepBoth', { applyToAll })}
        />
        <Button
          label={t('import.skip')}
          onPress={() => resolveDuplicate(item.id, 'skip', { applyToAll })}
        />
      </ButtonRow>
    </>
  );
}
