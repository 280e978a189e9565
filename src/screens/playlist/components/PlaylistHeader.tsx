import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { renamePlaylist, togglePlaylistFavourite } from '@/application/library/playlists';
import { reportResult } from '@/application/reportResult';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { FavouriteButton } from '@/components/FavouriteButton';
import { NavigationHeader } from '@/components/NavigationHeader';
import { MAX_PLAYLIST_NAME_LENGTH, type Playlist } from '@/domain/playlists/playlist';
import { useApplication } from '@/hooks/useApplication';
import { AppText } from '@/ui/AppText';
import { AppTextInput } from '@/ui/AppTextInput';
import { AlertText } from '@/ui/AlertText';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { ScalePressable } from '@/ui/ScalePressable';
import { usePalette } from '@/ui/theme/PaletteContext';
import { MIN_TOUCH_SIZE } from '@/ui/theme/tokens';

type PlaylistHeaderProps = { playlist: Playlist; onOpenMenu: () => void };

/** The name is edited inline, and saved when the field loses focus or the user leaves. */
export function PlaylistHeader({ playlist, onOpenMenu }: PlaylistHeaderProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const navigation = useNavigation();
  const application = useApplication();
  const { id, name, favourite } = playlist;
  const [draft, setDraft] = useState<{ name: string; errorMessage?: string } | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  function saveDraft(): boolean {
    if (draft === null) return true;
    const result = renamePlaylist(application, id, draft.name);
    const maxLength = MAX_PLAYLIST_NAME_LENGTH;
    setDraft(
      result.ok ? null : { ...draft, errorMessage: t(`errors.${result.error}`, { maxLength }) },
    );
    return result.ok;
  }

  usePreventRemove(draft !== null, ({ data: { action } }) => {
    const isDeleted = !application.stores.records.getState().playlists.has(id);
    if (isDeleted || saveDraft()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return (
    <>
      <NavigationHeader>
        {draft === null ? (
          <ScalePressable
            accessibilityHint={t('common.rename')}
            onPress={() => setDraft({ name })}
            style={[layout.fill, layout.compactRow, styles.nameButton]}
          >
            <AppText variant="title" numberOfLines={2} style={layout.shrink}>
              {name}
            </AppText>
            <Icon name="pencil" size={14} color="textSecondary" />
          </ScalePressable>
        ) : (
          <AppTextInput
            autoFocus
            label={t('common.name')}
            variant="title"
            value={draft.name}
            onChangeText={(text) => setDraft({ name: text })}
            onBlur={saveDraft}
            style={[
              layout.fill,
              styles.input,
              { borderColor: draft.errorMessage ? palette.error : palette.accent },
            ]}
          />
        )}
        <FavouriteButton
          variant="surface"
          name={name}
          isFavourite={favourite}
          onPress={() => reportResult(application, togglePlaylistFavourite(application, id))}
        />
        <IconButton
          icon="ellipsis"
          variant="surface"
          label={t('common.optionsNamed', { name })}
          onPress={onOpenMenu}
        />
      </NavigationHeader>
      {draft?.errorMessage && (
        <View style={[layout.screenInset, styles.error]}>
          <AlertText message={draft.errorMessage} />
        </View>
      )}
      {blockedAction && draft?.errorMessage && (
        <ConfirmDialog
          title={t('playlist.discardNameTitle')}
          description={draft.errorMessage}
          confirmLabel={t('playlist.discardName')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  nameButton: { minHeight: MIN_TOUCH_SIZE },
  input: { borderBottomWidth: 2 },
  error: { marginLeft: 44, paddingBottom: 8 },
});
