import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStoreState } from '@/hooks/useStoreState';
import { joinDetails } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';

/** Below this width, the longest translation of the title needs a smaller size. It never grows. */
const FULL_TITLE_MIN_WIDTH = 390;

type LibraryHeaderProps = { onNewPlaylist: () => void };

export function LibraryHeader({ onNewPlaylist }: LibraryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < FULL_TITLE_MIN_WIDTH;
  const playlistCount = useStoreState('records', ({ playlists }) => playlists.size);
  const trackCount = useStoreState('records', ({ tracks }) => tracks.size);

  return (
    <View style={[layout.compactRow, layout.screenInset, styles.header]}>
      <View style={layout.fill}>
        <AppText variant="screenTitle" role="heading" style={{ fontSize: isNarrow ? 27 : 32 }}>
          {t('library.title')}
        </AppText>
        {playlistCount + trackCount > 0 && (
          <AppText variant="caption">
            {joinDetails(
              t('common.playlistCount', { count: playlistCount }),
              t('common.trackCount', { count: trackCount }),
            )}
          </AppText>
        )}
      </View>
      <IconButton
        icon="shoppingBag"
        variant="surface"
        label={t('store.title')}
        onPress={() => navigation.navigate('Store', {})}
      />
      <IconButton
        icon="settings"
        variant="surface"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <IconButton
        icon="plus"
        variant="accent"
        label={t('library.newPlaylist')}
        onPress={onNewPlaylist}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 6, paddingBottom: 8 },
});
