import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { calculatePlaybackDurationMs } from '@/domain/tempo/tempo';
import type { Track } from '@/domain/tracks/track';
import { useIsTrackUnavailable } from '@/hooks/useRecords';
import { formatDuration } from '@/i18n/format';
import { useIsLargeText } from '@/ui/theme/fontScale';
import { Artwork } from './Artwork';
import { TrackText } from './TrackText';

type TrackSummaryProps = {
  track: Track;
  /** Scales the duration. */
  tempoPercent?: number;
  isCurrent?: boolean;
};

/** The cover and the text of a track, as two children of the parent's row. */
export function TrackSummary({
  track,
  tempoPercent = 0,
  isCurrent,
}: TrackSummaryProps): ReactElement {
  const { t } = useTranslation();
  const isUnavailable = useIsTrackUnavailable(track.id);
  const isLargeText = useIsLargeText();
  return (
    <>
      {!isLargeText && <Artwork track={track} />}
      <TrackText
        title={track.title}
        artist={track.artist}
        duration={formatDuration(calculatePlaybackDurationMs(track.durationMs, tempoPercent))}
        errorMessage={isUnavailable ? t('tracks.fileMissing') : undefined}
        isHighlighted={isCurrent}
      />
    </>
  );
}
