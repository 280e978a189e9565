import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/ui/Card';
import { rowStyles } from '@/ui/CardList';
import { CheckMark } from '@/ui/CheckMark';
import { ScalePressable } from '@/ui/ScalePressable';

type CheckboxCardProps = { isChecked: boolean; onPress: () => void; children: ReactNode };

export function CheckboxCard({ isChecked, onPress, children }: CheckboxCardProps): ReactElement {
  return (
    <Card radius="row" testID="checkbox-card" style={rowStyles.card}>
      <ScalePressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={onPress}
        style={rowStyles.content}
      >
        <CheckMark isChecked={isChecked} />
        {children}
      </ScalePressable>
    </Card>
  );
}
