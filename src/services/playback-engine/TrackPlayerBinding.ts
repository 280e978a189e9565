import type TrackPlayer from 'react-native-track-player';
import type { Event, EventPayloadByEvent, State } from 'react-native-track-player';
import type { PositionSnapshot } from '@/domain/playback/positionSnapshot';

export type TrackPlayerStatus = {
  key: string;
  state: `${State}`;
  playWhenReady: boolean;
  errorMessage: string | null;
  position: PositionSnapshot;
};

/** The native methods that patches/react-native-track-player+4.1.2.patch adds. */
export type PatchedTrackPlayerMethods = {
  /** Resolves to null if the queue is empty. */
  getStatus: () => Promise<TrackPlayerStatus | null>;
  setTrackRate: (key: string, rate: number) => Promise<void>;
  seekInTrack: (key: string, positionSec: number) => Promise<void>;
};

export type TrackPlayerEventName = keyof typeof Event;
type TrackPlayerEventPayload<Name extends TrackPlayerEventName> =
  EventPayloadByEvent[(typeof Event)[Name]];

/** The part of react-native-track-player that the adapter calls after set-up. */
export type TrackPlayerBinding = PatchedTrackPlayerMethods &
  Pick<
    typeof TrackPlayer,
    | 'setQueue'
    | 'add'
    | 'removeUpcomingTracks'
    | 'reset'
    | 'play'
    | 'pause'
    | 'seekBy'
    | 'setVolume'
  > & {
    addListener: <Name extends TrackPlayerEventName>(
      eventName: Name,
      listener: (payload: TrackPlayerEventPayload<Name>) => void,
    ) => void;
  };
