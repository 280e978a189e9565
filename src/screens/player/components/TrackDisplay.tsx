import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAdjacentEntry } from '@/application/playback/selectors';
import type { Track } from '@/domain/tracks/track';
import { usePlaybackTime } from '@/hooks/usePlaybackTime';
import { useContextState } from '@/hooks/useStoreState';
import { formatEntryBpm, formatRemainingDuration } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { DetailLine } from '@/ui/DetailLine';
import { layout } from '@/ui/layout';
import type { VinylStyle } from '@/ui/theme/skins';
import { useTextStyle } from '@/ui/theme/fontScale';
import { SpinningVinyl } from './SpinningVinyl';

const COMPACT_VINYL_SIZE = 68;
const MIN_FULL_VINYL_SIZE = 132;
const MAX_VINYL_SIZE = 300;
const SPACING = 8;

function RemainingTime(): ReactElement {
  const { remainingMs } = usePlaybackTime();
  return (
    <AppText variant="title" isTabular>
      {formatRemainingDuration(remainingMs)}
    </AppText>
  );
}

type TrackDisplayProps = {
  track: Track;
  vinyl: VinylStyle;
  availableHeight: number;
  /** For when the seek bar and its labels are scrolled out of view. */
  showsRemainingTime: boolean;
};

/** The vinyl above the title, or beside it when `availableHeight` is too small. */
export function TrackDisplay({
  track,
  vinyl,
  availableHeight,
  showsRemainingTime,
}: TrackDisplayProps): ReactElement {
  const { t } = useTranslation();
  const textHeight = useTextStyle('title').lineHeight + useTextStyle('caption').lineHeight;
  const next = useContextState((context) => getAdjacentEntry(context, 1));
  const fullSize = Math.min(MAX_VINYL_SIZE, availableHeight - textHeight - 3 * SPACING);
  const isCompact = fullSize < MIN_FULL_VINYL_SIZE;

  return (
    <View style={[styles.display, isCompact && layout.row]}>
      <SpinningVinyl
        track={track}
        vinyl={vinyl}
        size={isCompact ? COMPACT_VINYL_SIZE : Math.floor(fullSize)}
      />
      <View style={isCompact ? layout.fill : styles.centeredText}>
        <View style={layout.compactRow}>
          <AppText
            testID="player-title"
            style={layout.fill}
            variant="title"
            numberOfLines={1}
            isCentered={!isCompact}
          >
            {track.title}
          </AppText>
          {showsRemainingTime && <RemainingTime />}
        </View>
        {next ? (
          <DetailLine
            text={t('player.nextNamed', { title: next.track.title })}
            detail={formatEntryBpm(next)}
            isCentered={!isCompact}
          />
        ) : (
          <DetailLine text={null} detail={t('player.lastTrack')} isCentered={!isCompact} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  display: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING,
    paddingVertical: SPACING,
  },
  centeredText: { alignSelf: 'stretch' },
});
