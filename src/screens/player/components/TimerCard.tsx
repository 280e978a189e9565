import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { offerTimerUndo } from '@/application/timer/offerTimerUndo';
import { skipTimerPhase, stopTimer } from '@/application/timer/timerControls';
import { TimerPauseButton } from '@/components/TimerPauseButton';
import type { TimerSession, TimerStatus } from '@/domain/timer/timerSession';
import { useApplication } from '@/hooks/useApplication';
import { useTimerStatus } from '@/hooks/useTimerStatus';
import { formatDuration } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { useControlColors } from '@/ui/controlVariants';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { usePalette } from '@/ui/theme/PaletteContext';
import { RADII } from '@/ui/theme/tokens';

type TimerDisplayProps = TimerStatus & { session: TimerSession };

/** Work has the accent colour and the other phases do not, which is visible across a studio. */
const TimerDisplay = memo(function TimerDisplay({
  phase,
  round,
  session,
  remainingMs,
  isPaused,
}: TimerDisplayProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const application = useApplication();
  const roundCount = session.config.rounds;
  const { backgroundColor, foreground } = useControlColors(
    phase === 'work' && !isPaused ? 'accent' : 'inverse',
  );

  return (
    <View role="timer" style={[styles.card, { backgroundColor }]}>
      <View style={[layout.wrappingRow, layout.spacedRow]}>
        <AppText variant="title" color={foreground}>
          {isPaused ? t('timer.paused') : t(`timer.phases.${phase}`)}
        </AppText>
        <AppText variant="title" color={foreground} isTabular>
          {t('timer.round', { current: round, total: roundCount })}
        </AppText>
      </View>
      <View style={layout.spacedRow}>
        <AppText variant="timer" color={foreground} isTabular>
          {formatDuration(remainingMs)}
        </AppText>
        {phase !== 'finished' && (
          <TimerPauseButton isPaused={isPaused} variant="surface" size={56} />
        )}
      </View>
      <View style={[layout.joinedRow, styles.footer]}>
        <View style={[layout.fill, styles.rounds]}>
          {Array.from({ length: roundCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.round,
                { backgroundColor: palette[foreground] },
                index >= round && styles.upcomingRound,
              ]}
            />
          ))}
        </View>
        <IconButton
          icon="square"
          isFilled
          color={foreground}
          label={t('timer.stop')}
          onPress={() => {
            stopTimer(application);
            offerTimerUndo(application, session);
          }}
        />
        <IconButton
          icon="skipForward"
          disabled={phase === 'finished'}
          isFilled
          color={foreground}
          label={t('timer.skipPhase')}
          onPress={() => skipTimerPhase(application)}
        />
      </View>
    </View>
  );
});

type TimerCardProps = { session: TimerSession };

export function TimerCard({ session }: TimerCardProps): ReactElement {
  return <TimerDisplay {...useTimerStatus(session)} session={session} />;
}

const styles = StyleSheet.create({
  card: {
    marginTop: 4,
    paddingTop: 14,
    paddingLeft: 18,
    paddingRight: 14,
    borderRadius: RADII.largeCard,
  },
  footer: { marginTop: -12, paddingRight: 4 },
  rounds: { flexDirection: 'row', gap: 2, marginRight: 8 },
  round: { flex: 1, height: 6, borderRadius: 3 },
  upcomingRound: { opacity: 0.2 },
});
