import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { reportTargetBpmResult } from '@/application/library/reportTargetBpmResult';
import { applyCurrentBpmToRemainingEntries } from '@/application/playback/setCurrentTempo';
import { reportResult } from '@/application/reportResult';
import { TempoControls } from '@/components/tempo/TempoControls';
import { TempoLockNotice } from '@/components/tempo/TempoLockNotice';
import type { ResolvedEntry } from '@/domain/playlists/entries';
import { TapTempoSheet } from '@/features/tap-tempo/TapTempoSheet';
import { useApplication } from '@/hooks/useApplication';
import { useSetting } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import { formatEntryBpm } from '@/i18n/format';
import type { Track } from '@/domain/tracks/track';
import { Card } from '@/ui/Card';
import { MenuSheet } from '@/ui/overlay/MenuSheet';

type TempoCardProps = { current: ResolvedEntry };

export function TempoCard({ current }: TempoCardProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const isLocked = useSetting('tempoLocked');
  const hasRemainingEntries = useStoreState(
    'playback',
    ({ playlistId, queue, queueIndex }) => playlistId !== null && queueIndex < queue.length - 1,
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The sheet keeps its track, because the next track can start while the user taps.
  const [tappedTrack, setTappedTrack] = useState<Track | null>(null);
  const { entry, track } = current;

  return (
    <Card radius="largeCard" style={styles.card}>
      <TempoControls
        // A drag ends with its entry, so that it cannot change the next one.
        key={entry.id}
        track={track}
        tempoPercent={entry.tempoPercent}
        onChange={(tempoPercent) =>
          reportResult(application, application.playback.setTempoPercent(tempoPercent))
        }
        onEditBpm={() => setTappedTrack(track)}
        onOpenMenu={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={formatEntryBpm(current)}
          subtitle={track.title}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            {
              icon: 'pointer',
              label: t('tapTempo.title'),
              description: t('tapTempo.hint'),
              onPress: () => setTappedTrack(track),
            },
            {
              icon: 'gauge',
              label: t('pace.applyToRest'),
              disabled: isLocked || !hasRemainingEntries || track.bpmSource === 'fallback',
              onPress: () =>
                reportTargetBpmResult(application, applyCurrentBpmToRemainingEntries(application)),
            },
          ]}
        >
          {isLocked && <TempoLockNotice />}
        </MenuSheet>
      )}
      {tappedTrack && <TapTempoSheet track={tappedTrack} onClose={() => setTappedTrack(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 12 } });
