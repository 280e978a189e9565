import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { calculateTimerDurationMs, createTimerPhases } from '@/domain/timer/timerPhases';
import type { TimerConfig } from '@/domain/timer/timerPreset';
import { formatDuration } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { BarChart } from '@/ui/BarChart';
import { Card } from '@/ui/Card';

const UNKNOWN_DURATION = '–:––';

type TimerSummaryProps = { config: TimerConfig | null };

export function TimerSummary({ config }: TimerSummaryProps): ReactElement {
  const { t } = useTranslation();
  const phases = config === null ? [] : createTimerPhases(config);
  return (
    <Card isInverse radius="largeCard" style={styles.card}>
      <AppText variant="overline">{t('timer.total')}</AppText>
      <AppText variant="bpm" isTabular>
        {config === null ? UNKNOWN_DURATION : formatDuration(calculateTimerDurationMs(config))}
      </AppText>
      <BarChart
        label={t('timer.intervals')}
        height={22}
        bars={phases.map(({ type, durationMs }) => ({
          weight: durationMs,
          heightFraction: 1,
          color: type === 'work' ? 'accent' : 'outline',
        }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, padding: 20 } });
