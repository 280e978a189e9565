import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { PlaybackRequest, StartResult } from '@/application/playback/createPlaybackController';
import { reportResult } from '@/application/reportResult';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { classifyPlaybackRequest } from '@/domain/playback/classifyPlaybackRequest';
import { useApplication } from '@/hooks/useApplication';

type PlaybackStarter = {
  /** Asks first if the request would replace a session from another source. */
  requestPlayback: (request: PlaybackRequest, options?: { opensPlayer: boolean }) => void;
  restorePlayback: () => void;
};

type Prompt = { type: 'replace'; onConfirm: () => void } | { type: 'offline' };

const PlaybackStarterContext = createContext<PlaybackStarter | null>(null);

type StartPlaybackProviderProps = { children: ReactNode };

export function StartPlaybackProvider({ children }: StartPlaybackProviderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useApplication();
  const [prompt, setPrompt] = useState<Prompt | null>(null);
  const closePrompt = useCallback(() => setPrompt(null), []);

  const starter = useMemo((): PlaybackStarter => {
    const { playback, stores } = application;

    function showResult(result: StartResult, opensPlayer: boolean): void {
      if (!result.ok && result.error === 'offlineVerificationRequired')
        setPrompt({ type: 'offline' });
      else if (reportResult(application, result) && opensPlayer) openPlayer();
    }

    function openPlayer(): void {
      navigation.navigate('Player', undefined, { pop: true });
    }

    return {
      restorePlayback: () => showResult(playback.restorePlayback(), true),
      requestPlayback: (request, { opensPlayer } = { opensPlayer: true }) => {
        const startPlayback = (): void => showResult(playback.startPlayback(request), opensPlayer);
        switch (classifyPlaybackRequest(stores.playback.getState(), request)) {
          case 'start':
            return startPlayback();
          case 'confirm':
            return setPrompt({ type: 'replace', onConfirm: startPlayback });
          case 'continue':
            playback.play();
            if (opensPlayer) openPlayer();
        }
      },
    };
  }, [application, navigation]);

  return (
    <PlaybackStarterContext value={starter}>
      {children}
      {prompt?.type === 'replace' && (
        <ConfirmDialog
          title={t('playback.replaceTitle')}
          description={t('playback.replaceDescription')}
          confirmLabel={t('playback.replaceConfirm')}
          onConfirm={prompt.onConfirm}
          onClose={closePrompt}
        />
      )}
      {prompt?.type === 'offline' && (
        <ConfirmDialog
          title={t('offline.expiredTitle')}
          description={t('errors.offlineVerificationRequired')}
          confirmLabel={t('offline.seeAdFree')}
          onConfirm={() => navigation.navigate('Store', { productId: 'ad_free' })}
          onClose={closePrompt}
        />
      )}
    </PlaybackStarterContext>
  );
}

export function usePlaybackStarter(): PlaybackStarter {
  const starter = useContext(PlaybackStarterContext);
  if (starter === null) throw new Error('usePlaybackStarter requires StartPlaybackProvider');
  return starter;
}
