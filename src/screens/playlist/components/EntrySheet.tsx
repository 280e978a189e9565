import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { movePlaylistEntry } from '@/application/library/playlistEntries';
import { setEntryTempos } from '@/application/library/tempo';
import { reportResult } from '@/application/reportResult';
import { TempoControls } from '@/components/tempo/TempoControls';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { useApplication } from '@/hooks/useApplication';
import { removeEntryWithUndo } from '@/screens/playlist/removeEntryWithUndo';
import { Divider } from '@/ui/Divider';
import { IconButton } from '@/ui/IconButton';
import { MenuRow } from '@/ui/MenuRow';
import { Sheet } from '@/ui/overlay/Sheet';

type EntrySheetProps = {
  playlistId: string;
  entries: ResolvedEntry[];
  selectedEntry: ResolvedEntry;
  onEditBpm: () => void;
  onClose: () => void;
};

/** Sets one entry's tempo, and offers reordering and removal without gestures. */
export function EntrySheet({
  playlistId,
  entries,
  selectedEntry,
  onEditBpm,
  onClose,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const { entry, track } = selectedEntry;
  const entryIndex = entries.indexOf(selectedEntry);

  function renderMoveButton(
    icon: 'arrowUp' | 'arrowDown',
    label: string,
    target: ResolvedEntry | undefined,
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        variant="tonal"
        label={label}
        disabled={target === undefined}
        onPress={() =>
          target &&
          reportResult(
            application,
            movePlaylistEntry(application, playlistId, entry.id, target.entry.id),
          )
        }
      />
    );
  }

  return (
    <Sheet title={track.title} subtitle={t('playlist.entryTempoHint')} onClose={onClose}>
      <TempoControls
        track={track}
        tempoPercent={entry.tempoPercent}
        onChange={(tempoPercent) =>
          reportResult(
            application,
            setEntryTempos(application, playlistId, [{ id: entry.id, tempoPercent }]),
          )
        }
        onEditBpm={onEditBpm}
      />
      <View>
        <Divider />
        <MenuRow
          icon="arrowUpDown"
          label={t('playlist.position')}
          description={t('common.progress', { current: entryIndex + 1, total: entries.length })}
        >
          {renderMoveButton('arrowUp', t('playlist.moveUp'), entries[entryIndex - 1])}
          {renderMoveButton('arrowDown', t('playlist.moveDown'), entries[entryIndex + 1])}
        </MenuRow>
        <MenuRow icon="pointer" label={t('tracks.editBpm')} onPress={onEditBpm} />
        <MenuRow
          icon="trash"
          label={t('playlist.removeEntry')}
          isDestructive
          onPress={() => {
            onClose();
            removeEntryWithUndo(application, playlistId, selectedEntry);
          }}
        />
      </View>
    </Sheet>
  );
}
