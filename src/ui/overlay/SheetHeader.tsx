import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { FontScaleProvider } from '@/ui/theme/fontScale';
import { OverlayHeading } from './OverlayHeading';

export type SheetHeaderProps = { title: string; subtitle?: string; headerAccessory?: ReactNode };

export function SheetHeader({ title, subtitle, headerAccessory }: SheetHeaderProps): ReactElement {
  return (
    <FontScaleProvider limit="compact">
      <View style={layout.row}>
        <View style={layout.fill}>
          <OverlayHeading title={title} />
          {subtitle !== undefined && (
            <AppText variant="caption" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAccessory}
      </View>
    </FontScaleProvider>
  );
}
