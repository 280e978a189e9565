import { useCallback, useRef, useState, type ReactElement } from 'react';
import DraggableFlatList, {
  type DragEndParams,
  type RenderItem,
} from 'react-native-draggable-flatlist';
import type { SharedValue } from 'react-native-reanimated';
import { movePlaylistEntry } from '@/application/library/playlistEntries';
import { reportResult } from '@/application/reportResult';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { useApplication } from '@/hooks/useApplication';
import type { PlaylistOverlay } from '@/screens/playlist/playlistOverlay';
import { playImpactHaptic } from '@/ui/haptics';
import { layout } from '@/ui/layout';
import { EntryRow } from './EntryRow';

/** The vertical movement that starts a drag. Horizontal swipes stay with the rows. */
const ACTIVATION_DISTANCE = 10;

type EntryListProps = {
  playlistId: string;
  entries: ResolvedEntry[];
  header: ReactElement;
  emptyState: ReactElement;
  onOpenOverlay: (overlay: PlaylistOverlay) => void;
};

export function EntryList({
  playlistId,
  entries,
  header,
  emptyState,
  onOpenOverlay,
}: EntryListProps): ReactElement {
  const application = useApplication();
  // The list keeps a dropped row in position until its data changes, so a failed move remounts it.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const dragOffsetRef = useRef<SharedValue<number>>(null);

  const renderItem = useCallback<RenderItem<ResolvedEntry>>(
    ({ item, drag, isActive }) => (
      <EntryRow
        playlistId={playlistId}
        entry={item.entry}
        track={item.track}
        isDragged={isActive}
        onDragStart={drag}
        onOpenOverlay={onOpenOverlay}
      />
    ),
    [playlistId, onOpenOverlay],
  );

  function beginDrag(): void {
    // The list keeps the distance of an earlier swipe, and would move the row by it.
    dragOffsetRef.current?.set(0);
    playImpactHaptic();
  }

  function saveMove({ from, to }: DragEndParams<ResolvedEntry>): void {
    const [moved, target] = [entries[from], entries[to]];
    if (moved === undefined || target === undefined || moved === target) return;

    const result = movePlaylistEntry(application, playlistId, moved.entry.id, target.entry.id);
    if (!reportResult(application, result)) setFailedMoveCount(failedMoveCount + 1);
  }

  return (
    <DraggableFlatList
      key={failedMoveCount}
      data={entries}
      keyExtractor={({ entry }) => entry.id}
      renderItem={renderItem}
      onAnimValInit={({ touchTranslate }) => {
        dragOffsetRef.current = touchTranslate;
      }}
      onDragBegin={beginDrag}
      onDragEnd={saveMove}
      activationDistance={ACTIVATION_DISTANCE}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      containerStyle={layout.fill}
      style={layout.fill}
      contentContainerStyle={layout.listContent}
    />
  );
}
