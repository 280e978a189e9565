import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { discardCheckpoint, getResumeOffer } from '@/application/playback/checkpoints';
import { reportResult } from '@/application/reportResult';
import { usePlaybackStarter } from '@/features/start-playback/StartPlaybackProvider';
import { useApplication } from '@/hooks/useApplication';
import { useContextState } from '@/hooks/useStoreState';
import { formatDuration, joinDetails } from '@/i18n/format';
import { Chip } from '@/ui/Chip';
import { NoticeCard } from '@/ui/NoticeCard';

export function ResumeOffer(): ReactElement | null {
  const { t } = useTranslation();
  const application = useApplication();
  const { restorePlayback } = usePlaybackStarter();
  const offer = useContextState(getResumeOffer);
  if (offer === null) return null;

  return (
    <NoticeCard
      isInverse
      icon="rotateCcw"
      title={t('library.resumeTitle', { name: offer.playlistName })}
      description={joinDetails(offer.trackTitle, formatDuration(offer.positionMs))}
    >
      <Chip
        label={t('common.dismiss')}
        onPress={() => reportResult(application, discardCheckpoint(application))}
      />
      <Chip label={t('library.resume')} variant="accent" onPress={restorePlayback} />
    </NoticeCard>
  );
}
