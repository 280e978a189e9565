import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FILE_SIZE_MB } from '@/domain/import/sourceFile';
import type { Track } from '@/domain/tracks/track';
import { useStoreState } from '@/hooks/useStoreState';
import { formatBpmWithUnit, joinDetails } from '@/i18n/format';
import type { ImportItem } from '@/stores/importState';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Spinner } from '@/ui/Spinner';
import { TitleBlock } from '@/ui/TitleBlock';

const STATUS_ICONS = {
  queued: { name: 'clock', color: 'textSecondary' },
  duplicate: { name: 'copy', color: 'warningText' },
  done: { name: 'circleCheck', color: 'success' },
  failed: { name: 'circleAlert', color: 'error' },
  skipped: { name: 'circleMinus', color: 'textSecondary' },
  cancelled: { name: 'circleMinus', color: 'textSecondary' },
} as const;

function describeStatus(t: TFunction, item: ImportItem, track: Track | undefined): string {
  if (item.status === 'failed') {
    const reason = t(`import.failure.${item.reason}`, { limit: MAX_FILE_SIZE_MB });
    return item.isCloudOnly ? `${reason}\n${t('import.cloudOnlyHint')}` : reason;
  }
  if (item.status !== 'done' || track === undefined) return t(`import.status.${item.status}`);

  return joinDetails(
    item.isRelinked ? t('import.status.relinked') : t('import.status.done'),
    track.bpmSource === 'fallback' ? t('import.noBeatFound') : formatBpmWithUnit(track.originalBpm),
  );
}

type ImportItemRowProps = { item: ImportItem };

export const ImportItemRow = memo(function ImportItemRow({
  item,
}: ImportItemRowProps): ReactElement {
  const { t } = useTranslation();
  const track = useStoreState('records', ({ tracks }) =>
    item.status === 'done' ? tracks.get(item.trackId) : undefined,
  );
  const statusText = describeStatus(t, item, track);

  return (
    <View accessible testID="import-item" style={[layout.row, styles.row]}>
      <View aria-hidden style={styles.icon}>
        {item.status === 'analysing' ? (
          <Spinner label={statusText} />
        ) : (
          <Icon {...STATUS_ICONS[item.status]} size={24} />
        )}
      </View>
      <TitleBlock
        title={item.name}
        subtitle={statusText}
        subtitleColor={item.status === 'failed' ? 'error' : undefined}
        titleLineCount={1}
      />
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 8 }, icon: { width: 24 } });
