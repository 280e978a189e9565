import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { layout } from './layout';
import { usePalette } from './theme/PaletteContext';

type IconTileProps = { icon: IconName; size?: number };

export function IconTile({ icon, size = 36 }: IconTileProps): ReactElement {
  const backgroundColor = usePalette().accentContainer;
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color="accentText" />
    </View>
  );
}
