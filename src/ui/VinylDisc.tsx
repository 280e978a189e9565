import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { layout } from './layout';
import { FIXED_COLORS } from './theme/palette';
import type { VinylStyle } from './theme/skins';
import { RADII } from './theme/tokens';

const DISC_RADIUS = 100;
const LABEL_RADIUS = 46;
/** Overlapping translucent sectors approximate a conic gradient, which SVG does not have. */
const HIGHLIGHT_HALF_ANGLES = [0.06, 0.12, 0.18, 0.24, 0.3, 0.36, 0.42, 0.48];

type VinylDiscProps = { vinyl: VinylStyle; size: number; artworkUri?: string | null };

/** Returns the path of two opposite sectors around the vertical axis. */
function createSectorPath(halfAngle: number): string {
  const x = DISC_RADIUS * Math.sin(halfAngle);
  const y = DISC_RADIUS * Math.cos(halfAngle);
  const arc = `A${DISC_RADIUS} ${DISC_RADIUS} 0 0`;
  return `M${-x} ${-y}${arc} 1 ${x} ${-y}L${-x} ${y}${arc} 0 ${x} ${y}Z`;
}

export const VinylDisc = memo(function VinylDisc({
  vinyl,
  size,
  artworkUri,
}: VinylDiscProps): ReactElement {
  const grooveSpacing = (DISC_RADIUS - 0.5 - LABEL_RADIUS) / vinyl.grooveCount;
  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={DISC_RADIUS} fill={vinyl.discColor} />
        {Array.from({ length: vinyl.grooveCount }, (_, index) => (
          <Circle
            key={index}
            r={LABEL_RADIUS + (index + 1) * grooveSpacing}
            fill="none"
            stroke={vinyl.grooveColor}
            strokeWidth={0.8}
          />
        ))}
        {HIGHLIGHT_HALF_ANGLES.map((halfAngle) => (
          <Path
            key={halfAngle}
            d={createSectorPath(halfAngle)}
            transform="rotate(45)"
            fill={FIXED_COLORS.highlight}
            fillOpacity={0.016}
          />
        ))}
        <Circle r={LABEL_RADIUS} fill={vinyl.labelColor} />
        <Path
          d="M-28 -16A32 32 0 0 1 0 -32"
          fill="none"
          stroke={vinyl.discColor}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
      {artworkUri ? <Image source={artworkUri} alt="" style={styles.artwork} /> : null}
      <View style={[styles.spindleHole, { backgroundColor: vinyl.discColor }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  artwork: { width: `${LABEL_RADIUS + 0.5}%`, aspectRatio: 1, borderRadius: RADII.pill },
  spindleHole: { position: 'absolute', width: '4.5%', aspectRatio: 1, borderRadius: RADII.pill },
});
