import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { MenuRow, type MenuRowProps } from './MenuRow';
import { Slider, type SliderProps } from './Slider';

type SliderRowProps = SliderProps & Pick<MenuRowProps, 'icon' | 'description'>;

/** A slider below its label and its value. */
export function SliderRow({ icon, description, ...sliderProps }: SliderRowProps): ReactElement {
  return (
    <View>
      <MenuRow icon={icon} label={sliderProps.label} description={description}>
        <AppText variant="bodyBold" isTabular>
          {sliderProps.valueText}
        </AppText>
      </MenuRow>
      <Slider {...sliderProps} />
    </View>
  );
}
