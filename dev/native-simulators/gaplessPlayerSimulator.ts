import type { GaplessPlayerEvents, GaplessPlayerModule } from '@modules/gapless-player';
import { createGaplessPlayerEngine } from '@/services/playback-engine/gaplessPlayerEngine';
import type { PlayerSimulator, SimulatorRuntime } from './PlayerSimulator';
import { createSimulatedBridge } from './simulatedBridge';
import { createSimulatedQueuePlayer } from './simulatedQueuePlayer';

type GaplessPlayerSimulator = PlayerSimulator & { resetMediaServices: () => void };

/** Follows the Swift source of modules/gapless-player. */
export function createGaplessPlayerSimulator(runtime: SimulatorRuntime): GaplessPlayerSimulator {
  const { callNative, sendEvent, addListener } =
    createSimulatedBridge<keyof GaplessPlayerEvents>(runtime);
  let isCallActive = false;

  const player = createSimulatedQueuePlayer(runtime, () => {
    const { phase } = player.getState();
    // AVPlayer's rate drops to 0 when it has nothing to play.
    if (phase === 'failed' || phase === 'ended') player.setPlayWhenReady(false);
    sendEvent('onStatusChange');
  });

  function clearQueue(): void {
    player.setPlayWhenReady(false);
    player.replaceItems([]);
  }

  function interruptPlayback(): void {
    player.setPlayWhenReady(false);
    sendEvent('onPlayerInterruption');
  }

  const nativeModule: GaplessPlayerModule = {
    loadItem: (item, positionMs) =>
      callNative(() => {
        clearQueue();
        player.replaceItems([item]);
        if (positionMs > 0) player.seekInItem(item.key, positionMs);
      }),
    setNextItem: (item) =>
      callNative(() => {
        const { phase } = player.getState();
        if (phase !== 'buffering' && phase !== 'ready') return;
        player.removeUpcomingItems();
        if (item !== null) player.appendItems([item]);
      }),
    setPlaybackRate: (itemKey, rate) => callNative(() => player.setItemRate(itemKey, rate)),
    seekTo: (itemKey, positionMs) => callNative(() => player.seekInItem(itemKey, positionMs)),
    play: () =>
      callNative(() => {
        if (isCallActive) throw new Error('Session activation failed');
        player.setPlayWhenReady(true);
      }),
    pause: () => callNative(() => player.setPlayWhenReady(false)),
    removeAllItems: () => callNative(clearQueue),
    getStatus: () =>
      callNative(() => {
        const { item, phase, playWhenReady } = player.getState();
        if (item === undefined) return null;
        return {
          itemKey: item.key,
          isPaused: !playWhenReady,
          hasEnded: phase === 'ended' || phase === 'failed',
          errorMessage: phase === 'failed' ? 'Cannot Open' : undefined,
          position: player.readPosition(),
        };
      }),
    addListener,
  };

  return {
    engine: createGaplessPlayerEngine(nativeModule, runtime.clock),
    getOutput: player.getOutput,
    markUnplayable: player.markUnplayable,
    sendRemoteCommand: (command) => sendEvent('onRemoteCommand', command),
    beginCall: () => {
      isCallActive = true;
      interruptPlayback();
    },
    endCall: () => {
      isCallActive = false;
    },
    disconnectOutput: interruptPlayback,
    resetMediaServices: () => {
      clearQueue();
      sendEvent('onMediaServicesReset');
    },
  };
}
