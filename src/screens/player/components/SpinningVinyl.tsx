import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import type { Track } from '@/domain/tracks/track';
import { useArtworkUri } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import type { VinylStyle } from '@/ui/theme/skins';
import { VinylDisc } from '@/ui/VinylDisc';

/** One revolution at 33⅓ rpm. */
const REVOLUTION_MS = 1800;

type SpinningVinylProps = { track: Track; vinyl: VinylStyle; size: number };

export function SpinningVinyl({ track, vinyl, size }: SpinningVinylProps): ReactElement {
  const artworkUri = useArtworkUri(track);
  const playbackRate = useStoreState('playback', ({ position }) => position.playbackRate);
  const isMotionReduced = useReducedMotion();
  const angleDegrees = useSharedValue(0);

  useEffect(() => {
    if (playbackRate === 0 || isMotionReduced) return;
    const revolution = withTiming(angleDegrees.get() + 360, {
      duration: REVOLUTION_MS / playbackRate,
      easing: Easing.linear,
    });
    angleDegrees.set(withRepeat(revolution, -1));
    return () => cancelAnimation(angleDegrees);
  }, [playbackRate, isMotionReduced, angleDegrees]);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }));

  return (
    <View aria-hidden style={styles.frame}>
      <Animated.View testID="vinyl" style={rotationStyle}>
        <VinylDisc vinyl={vinyl} size={size} artworkUri={artworkUri} />
      </Animated.View>
    </View>
  );
}

// The corners of the rotating square must not cover the controls beside it.
const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
