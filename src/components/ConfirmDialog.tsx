import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Dialog } from '@/ui/overlay/Dialog';

type ConfirmDialogProps = {
  title: string;
  description: string;
  /** Without it, the dialog confirms a deletion. */
  confirmLabel?: string;
  onConfirm: () => void;
  /** A third choice, between cancelling and confirming. */
  alternative?: { label: string; onPress: () => void };
  onClose: () => void;
};

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  onConfirm,
  alternative,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <AppText color="textSecondary">{description}</AppText>
      <ButtonRow>
        <Button label={t('common.cancel')} variant="tonal" onPress={onClose} />
        {alternative && (
          <Button
            label={alternative.label}
            variant="tonal"
            onPress={() => closeAndRun(alternative.onPress)}
          />
        )}
        <Button
          label={confirmLabel ?? t('common.delete')}
          variant={confirmLabel === undefined ? 'destructive' : 'accent'}
          onPress={() => closeAndRun(onConfirm)}
        />
      </ButtonRow>
    </Dialog>
  );
}
