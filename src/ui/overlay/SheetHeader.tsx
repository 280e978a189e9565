import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { COMPACT_FONT_SCALE_LIMIT, FontScaleLimitContext } from '@/ui/theme/fontScale';

export type SheetHeaderProps = { title: string; subtitle?: string; headerAccessory?: ReactNode };

export function SheetHeader({ title, subtitle, headerAccessory }: SheetHeaderProps): ReactElement {
  return (
    <FontScaleLimitContext value={COMPACT_FONT_SCALE_LIMIT}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="title" role="heading" numberOfLines={3}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAccessory}
      </View>
    </FontScaleLimitContext>
  );
}
