import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppScreen } from '@/components/AppScreen';
import { NavigationHeader } from '@/components/NavigationHeader';
import { MiniPlayer } from '@/features/mini-player/MiniPlayer';
import { useApplication } from '@/hooks/useApplication';
import { useSetting, useUpdateSettings } from '@/hooks/useRecords';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { layout } from '@/ui/layout';
import { MenuRow } from '@/ui/MenuRow';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';
import { CueSettings } from './components/CueSettings';
import { LanguageRow } from './components/LanguageRow';
import { SkinPicker } from './components/SkinPicker';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useApplication();
  const updateSettings = useUpdateSettings();
  const isKeepScreenOnDefault = useSetting('keepScreenOn');

  function setKeepScreenOnDefault(keepScreenOn: boolean): void {
    updateSettings({ keepScreenOn });
    stores.display.setState({ keepScreenOn: null });
  }

  return (
    <AppScreen header={<NavigationHeader title={t('settings.title')} />} footer={<MiniPlayer />}>
      <ScrollView contentContainerStyle={[layout.listContent, layout.column]}>
        <Section title={t('settings.general')}>
          <Card style={layout.cardInset}>
            <LanguageRow />
            <Divider />
            <SwitchRow
              icon="sun"
              label={t('settings.keepScreenOn')}
              description={t('settings.keepScreenOnHint')}
              isChecked={isKeepScreenOnDefault}
              onChange={setKeepScreenOnDefault}
            />
          </Card>
        </Section>
        <Section title={t('settings.voiceCues')}>
          <CueSettings />
        </Section>
        <Section title={t('store.skins')}>
          <SkinPicker />
        </Section>
        <Section title={t('settings.about')}>
          <Card style={layout.cardInset}>
            <MenuRow
              icon="scale"
              label={t('settings.rights')}
              description={t('settings.rightsNote')}
            />
            <Divider />
            <MenuRow icon="info" label={t('settings.version')}>
              <AppText color="textSecondary">{Constants.expoConfig?.version}</AppText>
            </MenuRow>
          </Card>
        </Section>
      </ScrollView>
    </AppScreen>
  );
}
