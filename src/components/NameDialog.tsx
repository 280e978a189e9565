import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Result } from '@/domain/result';
import { countCharacters, normalizeName } from '@/domain/text/normalizeText';
import type { ErrorCode } from '@/i18n/resources';
import { AppText } from '@/ui/AppText';
import { AppTextInput } from '@/ui/AppTextInput';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { AlertText } from '@/ui/AlertText';
import { layout } from '@/ui/layout';
import { Dialog } from '@/ui/overlay/Dialog';
import { usePalette } from '@/ui/theme/PaletteContext';
import { RADII } from '@/ui/theme/tokens';

type NameFormProps = {
  label?: string;
  submitLabel?: string;
  initialName?: string;
  maxLength: number;
  /** A failure is shown beside the field, which keeps its text. A success closes the dialog. */
  onSubmit: (name: string) => Result<unknown, ErrorCode>;
  onClose: () => void;
};

// The text state is inside the dialog's portal, where each keystroke renders without a delay.
function NameForm({
  label,
  submitLabel,
  initialName = '',
  maxLength,
  onSubmit,
  onClose,
}: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [name, setName] = useState(initialName);
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);
  const fieldLabel = label ?? t('common.name');
  const characterCount = countCharacters(normalizeName(name));

  function submitName(): void {
    const result = onSubmit(name);
    if (result.ok) onClose();
    else setErrorCode(result.error);
  }

  return (
    <>
      <View style={styles.field}>
        <View style={layout.spacedRow}>
          <AppText variant="caption" style={layout.shrink}>
            {fieldLabel}
          </AppText>
          <AppText
            variant="caption"
            isTabular
            color={characterCount > maxLength ? 'error' : undefined}
          >
            {characterCount}/{maxLength}
          </AppText>
        </View>
        <AppTextInput
          autoFocus
          label={fieldLabel}
          variant="heading"
          value={name}
          onChangeText={(text) => {
            setName(text);
            setErrorCode(null);
          }}
          onSubmitEditing={submitName}
          submitBehavior="submit"
          style={[
            styles.input,
            { borderColor: errorCode === null ? palette.outline : palette.error },
          ]}
        />
        {errorCode !== null && <AlertText message={t(`errors.${errorCode}`, { maxLength })} />}
      </View>
      <ButtonRow>
        <Button label={t('common.cancel')} variant="tonal" onPress={onClose} />
        <Button label={submitLabel ?? t('common.save')} onPress={submitName} />
      </ButtonRow>
    </>
  );
}

type NameDialogProps = NameFormProps & { title: string };

export function NameDialog({ title, ...formProps }: NameDialogProps): ReactElement {
  return (
    <Dialog title={title} onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: 54, paddingHorizontal: 16, borderWidth: 1.5, borderRadius: RADII.input },
});
