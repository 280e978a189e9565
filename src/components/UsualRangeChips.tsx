import type { ReactElement } from 'react';
import { View } from 'react-native';
import { USUAL_BPM_RANGES, type Tag } from '@/domain/playlists/tag';
import type { BpmRange } from '@/domain/tempo/tempo';
import { formatBpmRange } from '@/i18n/format';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';

type UsualRangeChipsProps = {
  tags: Tag[];
  isSelected: (range: BpmRange) => boolean;
  onSelect: (range: BpmRange) => void;
};

/** One chip for each of `tags` that has a usual BPM range. */
export function UsualRangeChips({
  tags,
  isSelected,
  onSelect,
}: UsualRangeChipsProps): ReactElement {
  return (
    <View style={layout.wrappingRow}>
      {tags.map(({ id, name }) => {
        const range = USUAL_BPM_RANGES.get(id);
        return (
          range && (
            <Chip
              key={id}
              label={`${name} ${formatBpmRange(range)}`}
              isChecked={isSelected(range)}
              onPress={() => onSelect(range)}
            />
          )
        );
      })}
    </View>
  );
}
