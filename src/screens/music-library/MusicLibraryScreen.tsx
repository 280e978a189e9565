import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/AppScreen';
import { NavigationHeader } from '@/components/NavigationHeader';
import { NoMatches } from '@/components/NoMatches';
import { SelectAllChip } from '@/components/selection/SelectAllChip';
import { searchByText } from '@/domain/text/searchByText';
import { useApplication } from '@/hooks/useApplication';
import { useSelection } from '@/hooks/useSelection';
import type { ScreenProps } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/CardList';
import { EmptyState } from '@/ui/EmptyState';
import { LoadingState } from '@/ui/LoadingState';
import { SearchField } from '@/ui/SearchField';
import { MusicLibraryRow } from './components/MusicLibraryRow';
import { useMusicLibraryItems } from './useMusicLibraryItems';

export function MusicLibraryScreen({
  navigation,
  route,
}: ScreenProps<'MusicLibrary'>): ReactElement {
  const { t } = useTranslation();
  const { services, importQueue } = useApplication();
  const { status, items, reloadItems } = useMusicLibraryItems();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const visibleItems = useMemo(
    () => searchByText(items, deferredSearchText),
    [items, deferredSearchText],
  );
  const selection = useSelection();
  const { selectedIds, setSelected } = selection;

  function importSelectedItems(): void {
    const selectedItems = items.filter(({ id }) => selectedIds.has(id));
    importQueue.enqueueLibraryItems(selectedItems, route.params.playlistId);
    navigation.goBack();
  }

  function renderEmptyState(): ReactElement {
    if (items.length > 0) return <NoMatches onClear={() => setSearchText('')} />;
    switch (status) {
      case 'loading':
        return <LoadingState label={t('musicLibrary.loading')} />;
      case 'loaded':
        return (
          <EmptyState
            icon="music"
            title={t('musicLibrary.emptyTitle')}
            description={t('musicLibrary.useFiles')}
          />
        );
      case 'failed':
        return (
          <EmptyState
            icon="circleAlert"
            title={t('musicLibrary.failedTitle')}
            description={t('musicLibrary.useFiles')}
          >
            <Button label={t('common.tryAgain')} onPress={reloadItems} />
          </EmptyState>
        );
      case 'denied':
        return (
          <EmptyState
            icon="lock"
            title={t('musicLibrary.deniedTitle')}
            description={t('musicLibrary.deniedDescription')}
          >
            <Button
              label={t('musicLibrary.openSettings')}
              onPress={() => void services.musicLibrary.openSystemSettings()}
            />
          </EmptyState>
        );
    }
  }

  return (
    <AppScreen
      avoidsKeyboard
      header={
        <NavigationHeader title={t('musicLibrary.title')}>
          <SelectAllChip
            selection={selection}
            items={visibleItems.filter(({ availability }) => availability === 'available')}
          />
        </NavigationHeader>
      }
      footer={
        items.length > 0 && (
          <Button
            label={
              selectedIds.size === 0
                ? t('common.selectTracks')
                : t('import.importCount', { count: selectedIds.size })
            }
            disabled={selectedIds.size === 0}
            onPress={importSelectedItems}
          />
        )
      }
    >
      {items.length > 0 && (
        <SearchField
          label={t('filter.search')}
          clearLabel={t('filter.clearSearch')}
          value={searchText}
          onChange={setSearchText}
        />
      )}
      <CardList
        data={visibleItems}
        renderItem={({ item }) => (
          <MusicLibraryRow
            item={item}
            isSelected={selectedIds.has(item.id)}
            setSelected={setSelected}
          />
        )}
        ListEmptyComponent={renderEmptyState()}
      />
    </AppScreen>
  );
}
