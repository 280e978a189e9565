import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimerPauseButton } from '@/components/TimerPauseButton';
import type { TimerSession } from '@/domain/timer/timerSession';
import { useTimerStatus } from '@/hooks/useTimerStatus';
import { formatDuration } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { IconTile } from '@/ui/IconTile';
import { TitleBlock } from '@/ui/TitleBlock';
import { MiniPlayerRow } from './MiniPlayerRow';

type MiniTimerRowProps = { session: TimerSession };

export function MiniTimerRow({ session }: MiniTimerRowProps): ReactElement {
  const { t } = useTranslation();
  const { phase, round, remainingMs, isPaused } = useTimerStatus(session);
  return (
    <MiniPlayerRow controls={<TimerPauseButton isPaused={isPaused} />}>
      <IconTile icon="timer" size={46} />
      <TitleBlock
        title={isPaused ? t('timer.paused') : t(`timer.phases.${phase}`)}
        subtitle={t('timer.round', { current: round, total: session.config.rounds })}
        titleLineCount={1}
      />
      <AppText variant="title" color="accentText" isTabular>
        {formatDuration(remainingMs)}
      </AppText>
    </MiniPlayerRow>
  );
}
