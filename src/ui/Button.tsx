import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { useControlColors, type ControlVariant } from './controlVariants';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { Spinner } from './Spinner';
import { RADII } from './theme/tokens';

type ButtonProps = ScalePressableProps & {
  label: string;
  icon?: IconName;
  variant?: ControlVariant;
  isBusy?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'accent',
  isBusy,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { backgroundColor, foreground } = useControlColors(variant);
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isBusy}
      {...pressableProps}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <Spinner label={label} color={foreground} />}
      {icon && <Icon name={icon} size={20} color={foreground} isFilled={icon === 'play'} />}
      <AppText variant="heading" color={foreground} isCentered style={layout.shrink}>
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 54,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
});
