import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ColorName } from './theme/palette';
import { usePalette } from './theme/PaletteContext';

const MAX_GAP = 3;
const MAX_RADIUS = 5;

type Bar = { weight: number; heightFraction: number; color: ColorName };

type BarChartProps = { label: string; height: number; bars: Bar[] };

function createRoundedRectPath(x: number, y: number, width: number, height: number): string {
  const radius = Math.min(MAX_RADIUS, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}`,
    `V${y + height - radius}${arc} ${-radius} ${radius}`,
    `H${x + radius}${arc} ${-radius} ${-radius}`,
    `V${y + radius}${arc} ${radius} ${-radius}Z`,
  ].join('');
}

/** Returns one path for each colour, so that the view count does not grow with the bar count. */
function createPaths(bars: Bar[], width: number, height: number): Map<ColorName, string> {
  const gap = Math.min(MAX_GAP, width / bars.length / 4);
  const totalWeight = bars.reduce((sum, { weight }) => sum + weight, 0);
  const widthPerWeight = (width - gap * (bars.length - 1)) / totalWeight;
  const pathByColor = new Map<ColorName, string>();
  let x = 0;
  for (const { weight, heightFraction, color } of bars) {
    const barHeight = height * heightFraction;
    const path = createRoundedRectPath(x, height - barHeight, weight * widthPerWeight, barHeight);
    pathByColor.set(color, (pathByColor.get(color) ?? '') + path);
    x += weight * widthPerWeight + gap;
  }
  return pathByColor;
}

/** Bars side by side, with widths in proportion to their weights. */
export function BarChart({ label, height, bars }: BarChartProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        {[...createPaths(bars, width, height)].map(([color, path]) => (
          <Path key={color} d={path} fill={palette[color]} />
        ))}
      </Svg>
    </View>
  );
}
