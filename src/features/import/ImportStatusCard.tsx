import { useContext, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { MenuRow } from '@/ui/MenuRow';
import { SHADOWS } from '@/ui/theme/tokens';
import { OpenImportSheetContext } from './ImportSheetProvider';
import { useImportSummary } from './useImportSummary';

/** Shows an import whose sheet was closed, until the user has seen its result. */
export function ImportStatusCard(): ReactElement | null {
  const openSheet = useContext(OpenImportSheetContext);
  const { title, description, itemCount } = useImportSummary();
  if (itemCount === 0) return null;

  return (
    <Card radius="row" style={styles.card}>
      <MenuRow icon="download" label={title} description={description} onPress={openSheet}>
        <Icon name="chevronRight" size={18} />
      </MenuRow>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 12, boxShadow: SHADOWS.floating } });
