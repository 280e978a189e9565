import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckboxCard } from '@/components/selection/CheckboxCard';
import { TrackText } from '@/components/TrackText';
import type { Selection } from '@/hooks/useSelection';
import { formatDuration } from '@/i18n/format';
import type { MusicLibraryItem } from '@/services/music-library/MusicLibrary';

type MusicLibraryRowProps = Pick<Selection, 'setSelected'> & {
  item: MusicLibraryItem;
  isSelected: boolean;
};

export const MusicLibraryRow = memo(function MusicLibraryRow({
  item,
  isSelected,
  setSelected,
}: MusicLibraryRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CheckboxCard isChecked={isSelected} onPress={() => setSelected([item.id], !isSelected)}>
      <TrackText
        title={item.title}
        artist={item.artist}
        duration={formatDuration(item.durationMs)}
        errorMessage={
          item.availability === 'available' ? undefined : t(`musicLibrary.${item.availability}`)
        }
      />
    </CheckboxCard>
  );
});
