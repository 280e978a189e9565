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
  onClose: () => void;
};

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <AppText color="textSecondary">{description}</AppText>
      <ButtonRow>
        <Button label={t('common.cancel')} variant="tonal" onPress={onClose} />
        <Button
          label={confirmLabel ?? t('common.delete')}
          variant={confirmLabel === undefined ? 'destructive' : 'accent'}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </ButtonRow>
    </Dialog>
  );
}
