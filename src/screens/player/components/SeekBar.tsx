import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { getPositionMs } from '@/application/playback/selectors';
import { clamp } from '@/domain/clamp';
import type { Track } from '@/domain/tracks/track';
import { useApplication } from '@/hooks/useApplication';
import { usePalette } from '@/ui/theme/PaletteContext';
import { PositionLabels } from './PositionLabels';

const DRAG_THRESHOLD = 6;

type SeekBarProps = { track: Track };

export function SeekBar({ track: { durationMs, markers } }: SeekBarProps): ReactElement {
  const palette = usePalette();
  const application = useApplication();
  const [width, setWidth] = useState(1);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const progress = useSharedValue(0);

  // Each snapshot restarts a linear animation on the UI thread, without a render.
  useEffect(() => {
    const { playback } = application.stores;
    function animateProgress(): void {
      const positionMs = dragPositionMs ?? getPositionMs(application);
      const { playbackRate } = playback.getState().position;
      progress.set(positionMs / durationMs);
      if (playbackRate === 0 || dragPositionMs !== null) return;

      const duration = (durationMs - positionMs) / playbackRate;
      progress.set(
        withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
      );
    }
    animateProgress();
    return playback.subscribe(animateProgress);
  }, [application, dragPositionMs, durationMs, progress]);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }));

  const convertToPositionMs = (x: number): number => clamp(x / width, 0, 1) * durationMs;
  function seekToTouch({ x }: { x: number }, isCompleted: boolean): void {
    if (isCompleted) application.playback.seekTo(convertToPositionMs(x));
  }
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(({ x }) => setDragPositionMs(convertToPositionMs(x)))
      .onEnd(seekToTouch)
      .onFinalize(() => setDragPositionMs(null)),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onEnd(seekToTouch),
  );

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          testID="seek-bar"
          collapsable={false}
          style={styles.touchArea}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <View style={[styles.bar, { backgroundColor: palette.surfaceVariant }]}>
            <Animated.View style={[styles.bar, { backgroundColor: palette.accent }, fillStyle]} />
          </View>
          {markers.map(({ id, positionMs }) => (
            <View
              key={id}
              testID="marker-tick"
              style={[
                styles.tick,
                {
                  left: `${(100 * positionMs) / durationMs}%`,
                  backgroundColor: palette.textPrimary,
                },
              ]}
            />
          ))}
        </View>
      </GestureDetector>
      <PositionLabels dragPositionMs={dragPositionMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep a 48-point target in a lower row.
  touchArea: { height: 48, marginTop: -6, marginBottom: -16, justifyContent: 'center', zIndex: 1 },
  bar: { height: 6, borderRadius: 3, overflow: 'hidden' },
  tick: { position: 'absolute', width: 3, height: 14, marginLeft: -1.5, borderRadius: 1.5 },
});
