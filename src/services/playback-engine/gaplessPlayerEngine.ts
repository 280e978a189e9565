import type { GaplessPlayerModule } from '@modules/gapless-player';
import type { Clock } from '@/services/clock/Clock';
import { createEmitter } from '@/services/emitter';
import { createNativePlaybackEngine } from './nativePlaybackEngine';
import type { NativePlayer, NativePlayerEvent } from './NativePlayer';
import type { PlaybackEngine } from './PlaybackEngine';

/** The iOS engine. */
export function createGaplessPlayerEngine(
  nativeModule: GaplessPlayerModule,
  clock: Clock,
): PlaybackEngine {
  const { emit, subscribe } = createEmitter<NativePlayerEvent>();
  nativeModule.addListener('onStatusChange', () => emit({ type: 'statusChanged' }));
  nativeModule.addListener('onPlayerInterruption', () => emit({ type: 'interruption' }));
  nativeModule.addListener('onMediaServicesReset', () => emit({ type: 'reset' }));
  nativeModule.addListener('onRemoteCommand', (command) =>
    emit({ type: 'remoteCommand', command }),
  );

  const player: NativePlayer = {
    loadItem: (item, positionMs) => nativeModule.loadItem(item, positionMs),
    setNextItem: (item) => nativeModule.setNextItem(item),
    setPlaybackRate: (itemKey, playbackRate) => nativeModule.setPlaybackRate(itemKey, playbackRate),
    seekTo: (itemKey, positionMs) => nativeModule.seekTo(itemKey, positionMs),
    play: () => nativeModule.play().catch(() => emit({ type: 'interruption' })),
    pause: () => nativeModule.pause(),
    removeAllItems: () => nativeModule.removeAllItems(),
    getStatus: async () => (await nativeModule.getStatus()) ?? null,
    subscribe,
  };
  return createNativePlaybackEngine(player, clock);
}
