import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { MusicLibraryScreen } from '@/screens/music-library/MusicLibraryScreen';
import { PlayerScreen } from '@/screens/player/PlayerScreen';
import { PlaylistScreen } from '@/screens/playlist/PlaylistScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { StoreScreen } from '@/screens/store/StoreScreen';
import { TimerSetupScreen } from '@/screens/timer-setup/TimerSetupScreen';
import { TrackPickerScreen } from '@/screens/track-picker/TrackPickerScreen';
import { TracksScreen } from '@/screens/tracks/TracksScreen';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function RootNavigator(): ReactElement {
  return (
    // From iOS 26 the back swipe starts anywhere by default, where it would compete with sliders.
    <Stack.Navigator screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Tracks" component={TracksScreen} />
      <Stack.Screen name="Playlist" component={PlaylistScreen} />
      <Stack.Screen name="TrackPicker" component={TrackPickerScreen} />
      <Stack.Screen name="MusicLibrary" component={MusicLibraryScreen} />
      <Stack.Screen
        name="Player"
        component={PlayerScreen}
        options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
      />
      <Stack.Screen name="TimerSetup" component={TimerSetupScreen} />
      <Stack.Screen name="Store" component={StoreScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
