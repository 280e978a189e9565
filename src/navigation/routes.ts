import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProductId } from '@/domain/entitlements/products';

export type RouteParams = {
  Library: undefined;
  Tracks: undefined;
  Playlist: { playlistId: string };
  TrackPicker: { playlistId: string };
  /** Imported tracks are appended to `playlistId`, if it is set. */
  MusicLibrary: { playlistId?: string };
  Player: undefined;
  TimerSetup: undefined;
  /** Opens at `productId`, if it is set. */
  Store: { productId?: ProductId };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
