import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { PlaybackRequest, StartResult } from '@/application/playback/createPlaybackController';
import { reportResult } from '@/application/reportResult';
import { dismissToast } from '@/application/showToast';
import { classifyPlaybackRequest } from '@/domain/playback/classifyPlaybackRequest';
import { useApplication } from '@/hooks/useApplication';
import { PlaybackPromptDialog, type PlaybackPrompt } from './PlaybackPromptDialog';

type PlaybackStarter = {
  /** Asks first if the request would replace a session from another source. */
  requestPlayback: (request: PlaybackRequest, options?: { opensPlayer: boolean }) => void;
  restorePlayback: () => void;
};

const PlaybackStarterContext = createContext<PlaybackStarter | null>(null);

type StartPlaybackProviderProps = { children: ReactNode };

export function StartPlaybackProvider({ children }: StartPlaybackProviderProps): ReactElement {
  const navigation = useNavigation();
  const application = useApplication();
  const [prompt, setPrompt] = useState<PlaybackPrompt | null>(null);

  const starter = useMemo((): PlaybackStarter => {
    const { playback, stores } = application;

    function showResult(result: StartResult, opensPlayer: boolean): void {
      if (!result.ok && result.error === 'offlineVerificationRequired')
        setPrompt({ type: 'offline' });
      else if (reportResult(application, result) && opensPlayer) openPlayer();
    }

    function openPlayer(): void {
      // An offer to undo an edit does not belong on Player.
      if (stores.toast.getState().toast?.action) dismissToast(application);
      navigation.navigate('Player', undefined, { pop: true });
    }

    return {
      restorePlayback: () => showResult(playback.restorePlayback(), true),
      requestPlayback: (request, { opensPlayer } = { opensPlayer: true }) => {
        const startPlayback = (): void => showResult(playback.startPlayback(request), opensPlayer);
        const continuePlayback = (): void => {
          playback.play();
          if (opensPlayer) openPlayer();
        };
        const type = classifyPlaybackRequest(stores.playback.getState(), request);
        if (type === 'start') startPlayback();
        else if (type === 'continue') continuePlayback();
        else setPrompt({ type, startPlayback, continuePlayback });
      },
    };
  }, [application, navigation]);

  return (
    <PlaybackStarterContext value={starter}>
      {children}
      {prompt && <PlaybackPromptDialog prompt={prompt} onClose={() => setPrompt(null)} />}
    </PlaybackStarterContext>
  );
}

export function usePlaybackStarter(): PlaybackStarter {
  const starter = useContext(PlaybackStarterContext);
  if (starter === null) throw new Error('usePlaybackStarter requires StartPlaybackProvider');
  return starter;
}
