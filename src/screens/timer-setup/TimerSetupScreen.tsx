import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { reportResult } from '@/application/reportResult';
import { offerTimerUndo } from '@/application/timer/offerTimerUndo';
import { startTimer } from '@/application/timer/timerControls';
import { saveTimerPreset } from '@/application/timer/timerPresets';
import { AppScreen } from '@/components/AppScreen';
import { NameDialog } from '@/components/NameDialog';
import { NavigationHeader } from '@/components/NavigationHeader';
import { createTimerDraft, parseTimerDraft } from '@/domain/timer/timerDraft';
import { MAX_PRESET_NAME_LENGTH, TIMER_FIELDS } from '@/domain/timer/timerPreset';
import { MiniPlayer } from '@/features/mini-player/MiniPlayer';
import { useApplication } from '@/hooks/useApplication';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useSetting } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { SwitchRow } from '@/ui/SwitchRow';
import { PresetBar } from './components/PresetBar';
import { TimerFieldRow } from './components/TimerFieldRow';
import { TimerSummary } from './components/TimerSummary';

export function TimerSetupScreen({ navigation }: ScreenProps<'TimerSetup'>): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const isKeyboardVisible = useIsKeyboardVisible();
  const storedConfig = useSetting('timerConfig');
  const [draft, setDraft] = useState(() => createTimerDraft(storedConfig));
  const [isNamingPreset, setIsNamingPreset] = useState(false);
  const config = parseTimerDraft(draft);

  function startAndOpenPlayer(): void {
    const { session: replacedSession } = application.stores.timer.getState();
    if (config === null || !reportResult(application, startTimer(application, config))) return;
    navigation.navigate('Player', undefined, { pop: true });
    if (replacedSession) offerTimerUndo(application, replacedSession);
  }

  return (
    <AppScreen
      avoidsKeyboard
      header={<NavigationHeader title={t('products.timer.name')} />}
      footer={
        <>
          <ButtonRow>
            <Button
              variant="surface"
              label={t('timer.savePreset')}
              disabled={config === null}
              onPress={() => setIsNamingPreset(true)}
            />
            <Button
              label={t('timer.start')}
              disabled={config === null}
              onPress={startAndOpenPlayer}
            />
          </ButtonRow>
          {!isKeyboardVisible && <MiniPlayer />}
        </>
      }
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.listContent, layout.column]}
      >
        <PresetBar config={config} onSelect={(preset) => setDraft(createTimerDraft(preset))} />
        <TimerSummary config={config} />
        <Card style={layout.cardInset}>
          {TIMER_FIELDS.map((field) => (
            <TimerFieldRow
              key={field}
              field={field}
              text={draft[field]}
              onChange={(text) => setDraft({ ...draft, [field]: text })}
            />
          ))}
          <SwitchRow
            label={t('timer.voice')}
            description={t('timer.voiceHint')}
            isChecked={draft.voice}
            onChange={(voice) => setDraft({ ...draft, voice })}
          />
        </Card>
      </ScrollView>
      {isNamingPreset && config && (
        <NameDialog
          title={t('timer.savePreset')}
          maxLength={MAX_PRESET_NAME_LENGTH}
          onSubmit={(name) => saveTimerPreset(application, name, config)}
          onClose={() => setIsNamingPreset(false)}
        />
      )}
    </AppScreen>
  );
}
