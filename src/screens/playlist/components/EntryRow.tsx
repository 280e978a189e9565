import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ActualBpmLabel } from '@/components/BpmLabel';
import { TrackSummary } from '@/components/TrackSummary';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { usePlaybackStarter } from '@/features/start-playback/StartPlaybackProvider';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';
import { formatEntryBpm, formatTempoPercent, joinDetails } from '@/i18n/format';
import type { PlaylistOverlay } from '@/screens/playlist/playlistOverlay';
import { removeEntryWithUndo } from '@/screens/playlist/removeEntryWithUndo';
import { Card } from '@/ui/Card';
import { rowStyles } from '@/ui/CardList';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { ScalePressable } from '@/ui/ScalePressable';
import { usePalette } from '@/ui/theme/PaletteContext';
import { RADII } from '@/ui/theme/tokens';

const REMOVAL_DISTANCE = 96;
const DRAG_DELAY_MS = 300;

type EntryRowProps = ResolvedEntry & {
  playlistId: string;
  isDragged: boolean;
  onDragStart: () => void;
  onOpenOverlay: (overlay: PlaylistOverlay) => void;
};

function RemovalIndicator(): ReactElement {
  return (
    <View style={[layout.center, styles.removalIndicator, { backgroundColor: usePalette().error }]}>
      <Icon name="trash" color="surface" />
    </View>
  );
}

export const EntryRow = memo(function EntryRow({
  playlistId,
  entry,
  track,
  isDragged,
  onDragStart,
  onOpenOverlay,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const { requestPlayback } = usePlaybackStarter();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { id: entryId, tempoPercent } = entry;
  const isCurrent = useStoreState(
    'playback',
    ({ queue, queueIndex }) => queue[queueIndex]?.id === entryId,
  );
  const dragProps = { onLongPress: onDragStart, delayLongPress: DRAG_DELAY_MS };

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isDragged}
      rightThreshold={REMOVAL_DISTANCE}
      // A swipe to the right never activates, which leaves it to the navigator's back gesture.
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      renderRightActions={() => <RemovalIndicator />}
      onSwipeableWillOpen={() => {
        if (!removeEntryWithUndo(application, playlistId, { entry, track }))
          swipeableRef.current?.close();
      }}
      containerStyle={styles.swipeable}
    >
      <Card radius="row" testID="entry-row" isHighlighted={isDragged} style={rowStyles.card}>
        <ScalePressable
          {...dragProps}
          accessibilityHint={t('playlist.playFromHere')}
          onPress={() => requestPlayback({ playlistId, entryId })}
          style={rowStyles.content}
        >
          <TrackSummary track={track} tempoPercent={tempoPercent} isCurrent={isCurrent} />
        </ScalePressable>
        <ScalePressable
          {...dragProps}
          aria-label={t('common.optionsNamed', { name: track.title })}
          aria-valuetext={joinDetails(
            formatEntryBpm({ entry, track }),
            formatTempoPercent(tempoPercent),
          )}
          onPress={() => onOpenOverlay({ type: 'entry', entryId })}
          style={styles.tempoButton}
        >
          <ActualBpmLabel track={track} tempoPercent={tempoPercent} />
          <Icon name="ellipsisVertical" size={20} color="textSecondary" />
        </ScalePressable>
      </Card>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  swipeable: { overflow: 'visible' },
  tempoButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 4,
    paddingRight: 8,
  },
  removalIndicator: {
    width: REMOVAL_DISTANCE - 8,
    marginLeft: 8,
    marginVertical: 6,
    borderRadius: RADII.row,
  },
});
