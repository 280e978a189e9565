import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { setTappedBpm } from '@/application/library/tempo';
import { reportResult } from '@/application/reportResult';
import { PlayPauseButton } from '@/components/PlayPauseButton';
import { TempoLockNotice } from '@/components/tempo/TempoLockNotice';
import { addTap, calculateTappedBpm } from '@/domain/tempo/tapTempo';
import { isValidOriginalBpm } from '@/domain/tempo/tempo';
import type { Track } from '@/domain/tracks/track';
import { usePlaybackStarter } from '@/features/start-playback/StartPlaybackProvider';
import { useApplication } from '@/hooks/useApplication';
import { useSetting } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import { formatBpm } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Chip } from '@/ui/Chip';
import { Sheet } from '@/ui/overlay/Sheet';
import { TapPad } from './TapPad';

type TapTempoSheetProps = { track: Track; onClose: () => void };

type TapState = {
  tapTimesMs: number[];
  /** Null until the user has tapped four times, halved or doubled. */
  bpm: number | null;
  /** What was playing at the last tap. */
  audio?: { isLoaded: boolean; audibleRate: number };
};

function isApplicableBpm(bpm: number | null): bpm is number {
  return bpm !== null && isValidOriginalBpm(bpm);
}

export function TapTempoSheet({ track, onClose }: TapTempoSheetProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const { requestPlayback } = usePlaybackStarter();
  const isLocked = useSetting('tempoLocked');
  const isLoaded = useStoreState(
    'playback',
    ({ queue, queueIndex }) => queue[queueIndex]?.trackId === track.id,
  );
  const audibleRate = useStoreState('playback', ({ position }) =>
    isLoaded && position.playbackRate > 0 ? position.playbackRate : 1,
  );
  const [{ tapTimesMs, bpm }, setTapState] = useState<TapState>({ tapTimesMs: [], bpm: null });
  const displayedBpm = bpm ?? (track.bpmSource === 'fallback' ? null : track.originalBpm);

  function registerTap(timestampMs: number): void {
    setTapState((previous) => {
      // After the track has ended, further taps follow the next track's beat.
      if (previous.audio?.isLoaded && !isLoaded) return previous;
      const earlierTimesMs = previous.audio?.audibleRate === audibleRate ? previous.tapTimesMs : [];
      const timesMs = addTap(earlierTimesMs, timestampMs);
      return {
        tapTimesMs: timesMs,
        bpm: calculateTappedBpm(timesMs, audibleRate),
        audio: { isLoaded, audibleRate },
      };
    });
  }

  function renderScaleButton(label: string, factor: number): ReactElement {
    const scaledBpm = displayedBpm === null ? null : displayedBpm * factor;
    return (
      <Button
        label={label}
        variant="tonal"
        disabled={!isApplicableBpm(scaledBpm)}
        onPress={() => setTapState({ tapTimesMs: [], bpm: scaledBpm })}
      />
    );
  }

  function applyBpm(): void {
    if (isApplicableBpm(bpm) && reportResult(application, setTappedBpm(application, track.id, bpm)))
      onClose();
  }

  function playTrack(): void {
    requestPlayback(
      { playlistId: null, trackIds: [track.id], entryId: track.id },
      { opensPlayer: false },
    );
  }

  return (
    <Sheet
      title={t('tapTempo.title')}
      subtitle={track.title}
      headerAccessory={
        isLoaded ? (
          <PlayPauseButton variant="tonal" />
        ) : (
          <Chip icon="play" label={t('tapTempo.listen')} onPress={playTrack} />
        )
      }
      onClose={onClose}
    >
      <TapPad
        bpmText={displayedBpm === null ? '?' : formatBpm(displayedBpm)}
        isDimmed={bpm === null}
        description={tapTimesMs.length === 0 ? t('tapTempo.tapToBeat') : t('tapTempo.keepTapping')}
        onTap={registerTap}
      />
      {audibleRate !== 1 && (
        <AppText variant="caption" isCentered>
          {t('tapTempo.originalSpeedHint')}
        </AppText>
      )}
      <ButtonRow>
        {renderScaleButton(t('tapTempo.halve'), 0.5)}
        {renderScaleButton(t('tapTempo.double'), 2)}
      </ButtonRow>
      {isLocked && <TempoLockNotice />}
      <Button
        label={t('common.apply')}
        disabled={isLocked || !isApplicableBpm(bpm)}
        onPress={applyBpm}
      />
    </Sheet>
  );
}
