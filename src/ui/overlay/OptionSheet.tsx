import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CheckMark } from '@/ui/CheckMark';
import { MenuRow } from '@/ui/MenuRow';
import { Sheet } from './Sheet';

type OptionSheetProps<Value> = {
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  onClose: () => void;
};

export function OptionSheet<Value extends string>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {values.map((value) => (
          <MenuRow
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            label={getLabel(value)}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          >
            <CheckMark isChecked={value === selectedValue} />
          </MenuRow>
        ))}
      </View>
    </Sheet>
  );
}
