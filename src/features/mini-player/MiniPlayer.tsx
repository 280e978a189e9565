import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getCurrentEntry } from '@/application/playback/selectors';
import { Artwork } from '@/components/Artwork';
import { PlayPauseButton } from '@/components/PlayPauseButton';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { useApplication } from '@/hooks/useApplication';
import { usePlaybackTime } from '@/hooks/usePlaybackTime';
import { useContextState, useStoreState } from '@/hooks/useStoreState';
import { formatDuration, formatEntryBpm, joinDetails } from '@/i18n/format';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { SHADOWS } from '@/ui/theme/tokens';
import { TitleBlock } from '@/ui/TitleBlock';
import { MiniPlayerRow } from './MiniPlayerRow';
import { MiniTimerRow } from './MiniTimerRow';

type EntryStatusProps = { current: ResolvedEntry; isEnded: boolean };

function EntryStatus({ current, isEnded }: EntryStatusProps): ReactElement {
  const { t } = useTranslation();
  const { remainingMs } = usePlaybackTime();
  const details = joinDetails(
    formatEntryBpm(current),
    t('player.timeLeft', { time: formatDuration(remainingMs) }),
  );
  return (
    <TitleBlock
      title={current.track.title}
      subtitle={isEnded ? t('player.ended') : details}
      titleLineCount={1}
    />
  );
}

export function MiniPlayer(): ReactElement | null {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const current = useContextState(getCurrentEntry);
  const isEnded = useStoreState('playback', ({ state }) => state === 'ended');
  const timerSession = useStoreState('timer', ({ session }) => session);
  if (current === undefined && timerSession === null) return null;

  return (
    <Card isInverse testID="mini-player" style={styles.card}>
      {timerSession && <MiniTimerRow session={timerSession} />}
      {current && (
        <MiniPlayerRow
          controls={
            <>
              <PlayPauseButton />
              {isEnded ? (
                <IconButton icon="x" label={t('common.close')} onPress={playback.stop} />
              ) : (
                <IconButton
                  icon="skipForward"
                  isFilled
                  label={t('player.next')}
                  onPress={playback.skipToNext}
                />
              )}
            </>
          }
        >
          <Artwork track={current.track} size={46} borderRadius={23} />
          <EntryStatus current={current} isEnded={isEnded} />
        </MiniPlayerRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { boxShadow: SHADOWS.floating } });
