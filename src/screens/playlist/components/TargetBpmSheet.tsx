import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { reportTargetBpmResult } from '@/application/library/reportTargetBpmResult';
import { applyTargetBpm } from '@/application/library/tempo';
import { SelectAllChip } from '@/components/selection/SelectAllChip';
import { TempoLockNotice } from '@/components/tempo/TempoLockNotice';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import type { Playlist } from '@/domain/playlists/playlist';
import { USUAL_BPM_RANGES } from '@/domain/playlists/tag';
import { matchTargetBpm, suggestTargetBpm } from '@/domain/tempo/targetBpm';
import { calculateActualBpm } from '@/domain/tempo/tempo';
import { useApplication } from '@/hooks/useApplication';
import { useSetting } from '@/hooks/useRecords';
import { useSelection } from '@/hooks/useSelection';
import { Button } from '@/ui/Button';
import { ListSheet } from '@/ui/overlay/ListSheet';
import { TargetBpmControls } from './TargetBpmControls';
import { TargetBpmRow } from './TargetBpmRow';

const CONTROLS_HEIGHT = 220;

type TargetBpmSheetProps = { playlist: Playlist; entries: ResolvedEntry[]; onClose: () => void };

export function TargetBpmSheet({ playlist, entries, onClose }: TargetBpmSheetProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const isLocked = useSetting('tempoLocked');
  const selection = useSelection(playlist.entries.map(({ id }) => id));
  const { selectedIds, setSelected } = selection;
  const [targetBpm, setTargetBpm] = useState(() =>
    suggestTargetBpm(
      entries.map(({ entry, track }) => calculateActualBpm(track.originalBpm, entry.tempoPercent)),
      playlist.tagIds.flatMap((tagId) => USUAL_BPM_RANGES.get(tagId) ?? [])[0],
    ),
  );
  const matchedCount = entries.filter(
    ({ entry, track }) => selectedIds.has(entry.id) && matchTargetBpm(track, targetBpm).ok,
  ).length;

  function applySelection(): void {
    const result = applyTargetBpm(application, playlist.id, [...selectedIds], targetBpm);
    if (reportTargetBpmResult(application, result)) onClose();
  }

  return (
    <ListSheet
      title={t('pace.title')}
      headerAccessory={<SelectAllChip selection={selection} items={playlist.entries} />}
      listHeader={
        <TargetBpmControls tagIds={playlist.tagIds} targetBpm={targetBpm} onChange={setTargetBpm} />
      }
      extraHeight={CONTROLS_HEIGHT}
      items={entries}
      getKey={({ entry }) => entry.id}
      renderItem={({ entry, track }) => (
        <TargetBpmRow
          entry={entry}
          track={track}
          targetBpm={targetBpm}
          isSelected={selectedIds.has(entry.id)}
          setSelected={setSelected}
        />
      )}
      footer={
        <>
          {isLocked && <TempoLockNotice />}
          <Button
            label={t('pace.apply', { count: matchedCount })}
            disabled={isLocked || matchedCount === 0}
            onPress={applySelection}
          />
        </>
      }
      onClose={onClose}
    />
  );
}
