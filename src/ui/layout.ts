import { StyleSheet } from 'react-native';
import { SCREEN_PADDING } from './theme/tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  rigid: { flexShrink: 0 },
  center: { alignItems: 'center', justifyContent: 'center' },
  alignEnd: { alignItems: 'flex-end' },
  column: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  joinedRow: { flexDirection: 'row', alignItems: 'center' },
  compactRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  spacedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  screenInset: { paddingHorizontal: SCREEN_PADDING },
  fullBleed: { marginHorizontal: -SCREEN_PADDING },
  cardInset: { paddingHorizontal: 16, paddingVertical: 2 },
  listContent: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4, paddingBottom: 12 },
});
