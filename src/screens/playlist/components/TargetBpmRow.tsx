import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActualBpmLabel } from '@/components/BpmLabel';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { matchTargetBpm } from '@/domain/tempo/targetBpm';
import type { Selection } from '@/hooks/useSelection';
import { formatEntryBpm, joinDetails } from '@/i18n/format';
import { rowStyles } from '@/ui/CardList';
import { CheckMark } from '@/ui/CheckMark';
import { ScalePressable } from '@/ui/ScalePressable';
import { TitleBlock } from '@/ui/TitleBlock';

type TargetBpmRowProps = ResolvedEntry &
  Pick<Selection, 'setSelected'> & { targetBpm: number; isSelected: boolean };

/** Previews the tempo that the entry gets at `targetBpm`. */
export const TargetBpmRow = memo(function TargetBpmRow({
  entry,
  track,
  targetBpm,
  isSelected,
  setSelected,
}: TargetBpmRowProps): ReactElement {
  const { t } = useTranslation();
  const match = matchTargetBpm(track, targetBpm);
  const change = isSelected && match.ok ? match.value : undefined;
  const subtitle = match.ok
    ? joinDetails(
        t('pace.current', { bpm: formatEntryBpm({ entry, track }) }),
        change && change.meter !== 'normal' && t(`pace.${change.meter}`),
      )
    : t(`pace.${match.error}`);

  return (
    <ScalePressable
      role="checkbox"
      aria-checked={change !== undefined}
      aria-disabled={!match.ok}
      onPress={() => match.ok && setSelected([entry.id], !isSelected)}
      style={rowStyles.sheetRow}
    >
      <CheckMark isChecked={change !== undefined} />
      <TitleBlock
        title={track.title}
        titleLineCount={1}
        subtitle={subtitle}
        subtitleColor={match.ok ? undefined : 'error'}
      />
      <ActualBpmLabel track={track} tempoPercent={(change ?? entry).tempoPercent} />
    </ScalePressable>
  );
});
