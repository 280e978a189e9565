import type { ReactElement } from 'react';
import { useControlColors, type ControlVariant } from './controlVariants';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import type { ColorName } from './theme/palette';
import { MIN_TOUCH_SIZE } from './theme/tokens';

export type IconButtonProps = ScalePressableProps & {
  icon: IconName;
  label: string;
  variant?: ControlVariant;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = MIN_TOUCH_SIZE,
  color,
  isFilled,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { backgroundColor, foreground } = useControlColors(variant);
  return (
    <ScalePressable
      aria-label={label}
      {...pressableProps}
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
        style,
      ]}
    >
      <Icon name={icon} size={size * 0.44} color={color ?? foreground} isFilled={isFilled} />
    </ScalePressable>
  );
}
