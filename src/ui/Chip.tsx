import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { useControlColors, type ControlVariant } from './controlVariants';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { MIN_TOUCH_SIZE, RADII } from './theme/tokens';

const CHIP_HEIGHT = 40;
export const CHIP_HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

type ChipProps = ScalePressableProps & {
  label: string;
  icon?: IconName;
  /** Makes the chip a toggle. */
  isChecked?: boolean;
  variant?: ControlVariant;
  isLabelHidden?: boolean;
};

export function Chip({
  label,
  icon,
  isChecked,
  variant = isChecked ? 'inverse' : 'tonal',
  isLabelHidden = false,
  style,
  ...pressableProps
}: ChipProps): ReactElement {
  const { backgroundColor, foreground } = useControlColors(variant);
  return (
    <ScalePressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      aria-label={label}
      hitSlop={CHIP_HIT_SLOP}
      {...pressableProps}
      style={[layout.compactRow, styles.chip, { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={16} color={foreground} />}
      {!isLabelHidden && (
        <AppText variant="captionBold" color={foreground} isCentered style={layout.shrink}>
          {label}
        </AppText>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
});
