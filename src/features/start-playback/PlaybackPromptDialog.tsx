import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getCurrentEntry } from '@/application/playback/selectors';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { usePlaylist } from '@/hooks/useRecords';
import { useContextState, useStoreState } from '@/hooks/useStoreState';
import { formatDuration, joinDetails } from '@/i18n/format';

export type PlaybackPrompt =
  | { type: 'confirm' | 'offerResume'; startPlayback: () => void; continuePlayback: () => void }
  | { type: 'offline' };

type PlaybackPromptDialogProps = { prompt: PlaybackPrompt; onClose: () => void };

export function PlaybackPromptDialog({ prompt, onClose }: PlaybackPromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playlistId, position } = useStoreState('playback', (session) => session);
  const playlist = usePlaylist(playlistId);
  const current = useContextState(getCurrentEntry);

  switch (prompt.type) {
    case 'confirm':
      return (
        <ConfirmDialog
          title={t('playback.replaceTitle')}
          description={t('playback.replaceDescription')}
          confirmLabel={t('playback.replaceConfirm')}
          onConfirm={prompt.startPlayback}
          onClose={onClose}
        />
      );
    case 'offerResume':
      return (
        <ConfirmDialog
          title={t('library.resumeTitle', { name: playlist?.name })}
          description={joinDetails(current?.track.title, formatDuration(position.positionMs))}
          confirmLabel={t('library.resume')}
          onConfirm={prompt.continuePlayback}
          alternative={{ label: t('playback.restart'), onPress: prompt.startPlayback }}
          onClose={onClose}
        />
      );
    case 'offline':
      return (
        <ConfirmDialog
          title={t('offline.expiredTitle')}
          description={t('errors.offlineVerificationRequired')}
          confirmLabel={t('offline.seeAdFree')}
          onConfirm={() => navigation.navigate('Store', { productId: 'ad_free' })}
          onClose={onClose}
        />
      );
  }
}
