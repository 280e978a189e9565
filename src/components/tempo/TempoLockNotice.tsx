import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdateSettings } from '@/hooks/useRecords';
import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';

export function TempoLockNotice(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <View style={layout.compactRow}>
      <Icon name="lock" size={18} color="accentText" />
      <AppText variant="captionBold" style={layout.fill}>
        {t('errors.tempoLocked')}
      </AppText>
      <Chip label={t('tempo.unlock')} onPress={() => updateSettings({ tempoLocked: false })} />
    </View>
  );
}
