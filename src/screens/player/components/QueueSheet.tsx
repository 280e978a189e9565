import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { PlaylistTrack } from '@/domain/playlists/playlist';
import { useApplication } from '@/hooks/useApplication';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useStoreState } from '@/hooks/useStoreState';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { getItemId, rowStyles } from '@/ui/CardList';
import { MenuRow } from '@/ui/MenuRow';
import { ListSheet } from '@/ui/overlay/ListSheet';
import { QueueRow } from './QueueRow';

type QueueSheetProps = { onClose: () => void };

/** Lists the queue from the current entry. The earlier entries are one press away. */
export function QueueSheet({ onClose }: QueueSheetProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const { queue, queueIndex, isPlaying } = useStoreState('playback', (session) => ({
    queue: session.queue,
    queueIndex: session.queueIndex,
    isPlaying: session.state === 'playing',
  }));
  const [firstIndex, setFirstIndex] = useState(queueIndex);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  const selectEntry = useStableCallback((entry: PlaylistTrack) => {
    onClose();
    if (entry !== queue[queueIndex]) playback.playEntry(entry.id);
  });

  function stopPlayback(): void {
    onClose();
    playback.stop();
  }

  if (isConfirmingStop) {
    return (
      <ConfirmDialog
        title={t('player.stopTitle')}
        description={t('player.stopDescription')}
        confirmLabel={t('player.stop')}
        onConfirm={stopPlayback}
        onClose={onClose}
      />
    );
  }

  return (
    <ListSheet
      title={t('player.queue')}
      listHeader={
        firstIndex > 0 ? (
          <MenuRow
            icon="arrowUp"
            label={t('player.showEarlier')}
            onPress={() => setFirstIndex(0)}
          />
        ) : undefined
      }
      extraHeight={firstIndex > 0 ? rowStyles.sheetRow.minHeight : 0}
      items={queue.slice(firstIndex)}
      getKey={getItemId}
      renderItem={(entry) => (
        <QueueRow entry={entry} isCurrent={entry === queue[queueIndex]} onSelect={selectEntry} />
      )}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('player.stop')}
            onPress={isPlaying ? () => setIsConfirmingStop(true) : stopPlayback}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
      onClose={onClose}
    />
  );
}
