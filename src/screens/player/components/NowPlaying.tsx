import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Track } from '@/domain/tracks/track';
import { useIsOwned, useSetting } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import { layout } from '@/ui/layout';
import type { VinylStyle } from '@/ui/theme/skins';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';
import { CountdownPanel } from './CountdownPanel';
import { MarkerBar } from './MarkerBar';
import { SeekBar } from './SeekBar';
import { TimerCard } from './TimerCard';
import { TrackDisplay } from './TrackDisplay';

type NowPlayingProps = { track: Track | undefined; vinyl: VinylStyle };

/** The upper part of Player. The vinyl takes the free height; if there is none, the part scrolls. */
export function NowPlaying({ track, vinyl }: NowPlayingProps): ReactElement {
  const timerSession = useStoreState('timer', ({ session }) => session);
  const isCountdownOwned = useIsOwned('countdown');
  const isCountdownEnabled = useSetting('countdownEnabled');
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [timelineHeight, setTimelineHeight] = useState(0);

  return (
    <ScrollView
      // A new timer resets the scroll position, so that its card is visible.
      key={timerSession?.id}
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => setContentHeight(height)}
      contentContainerStyle={[layout.grow, layout.screenInset]}
    >
      {timerSession && <TimerCard session={timerSession} />}
      {track && (
        <>
          <TrackDisplay
            track={track}
            vinyl={vinyl}
            availableHeight={timerSession ? 0 : viewportHeight - timelineHeight}
            showsRemainingTime={contentHeight - viewportHeight > MIN_TOUCH_SIZE}
          />
          <View
            style={styles.timeline}
            onLayout={({ nativeEvent }) => setTimelineHeight(nativeEvent.layout.height)}
          >
            {isCountdownOwned && isCountdownEnabled && <CountdownPanel track={track} />}
            <SeekBar key={track.id} track={track} />
            <MarkerBar track={track} />
          </View>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ timeline: { gap: 2 } });
