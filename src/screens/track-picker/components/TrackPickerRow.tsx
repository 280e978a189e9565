import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OriginalBpmLabel } from '@/components/BpmLabel';
import { CheckboxCard } from '@/components/selection/CheckboxCard';
import { TrackSummary } from '@/components/TrackSummary';
import type { Track } from '@/domain/tracks/track';
import type { Selection } from '@/hooks/useSelection';
import { StatusIcon } from '@/ui/Icon';

type TrackPickerRowProps = Pick<Selection, 'setSelected'> & {
  track: Track;
  isSelected: boolean;
  /** The playlist already has the track. It can still be added again. */
  isAdded: boolean;
};

export const TrackPickerRow = memo(function TrackPickerRow({
  track,
  isSelected,
  isAdded,
  setSelected,
}: TrackPickerRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <CheckboxCard isChecked={isSelected} onPress={() => setSelected([track.id], !isSelected)}>
      <TrackSummary track={track} />
      {isAdded && <StatusIcon name="listMusic" label={t('playlist.alreadyAdded')} />}
      <OriginalBpmLabel track={track} />
    </CheckboxCard>
  );
});
