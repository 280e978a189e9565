import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';

export type SheetHeaderProps = { title: string; subtitle?: string; headerAccessory?: ReactNode };

export function SheetHeader({ title, subtitle, headerAccessory }: SheetHeaderProps): ReactElement {
  return (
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
  );
}
