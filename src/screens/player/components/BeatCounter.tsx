import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPositionMs } from '@/application/playback/selectors';
import { getBeatStatus } from '@/domain/countdown/beatCounter';
import { BEATS_PER_BLOCK } from '@/domain/countdown/beatMap';
import type { CountdownGrid } from '@/domain/countdown/countdownGrid';
import { useApplication } from '@/hooks/useApplication';
import { useRenderAfter } from '@/hooks/useRenderAfter';
import { useStoreState } from '@/hooks/useStoreState';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { usePalette } from '@/ui/theme/PaletteContext';

const BEATS_PER_PHRASE = 8;

type BeatCellsProps = { beatIndex: number };

const BeatCells = memo(function BeatCells({ beatIndex }: BeatCellsProps): ReactElement {
  const { t } = useTranslation();
  const { accent, surfaceVariant } = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('countdown.counter')}
      aria-valuemin={1}
      aria-valuemax={BEATS_PER_BLOCK}
      aria-valuenow={beatIndex + 1}
      style={[layout.fill, layout.compactRow]}
    >
      <AppText variant="screenTitle" color="accentText" isTabular>
        {(beatIndex % BEATS_PER_PHRASE) + 1}
      </AppText>
      <View style={[layout.fill, styles.grid]}>
        {Array.from({ length: BEATS_PER_BLOCK }, (_, index) => (
          <View
            key={index}
            style={[styles.cell, { backgroundColor: index <= beatIndex ? accent : surfaceVariant }]}
          />
        ))}
      </View>
    </View>
  );
});

type BeatCounterProps = { grid: CountdownGrid };

/** Four rows of eight beats, filled up to the beat that is playing. */
export function BeatCounter({ grid }: BeatCounterProps): ReactElement {
  const application = useApplication();
  const { playbackRate } = useStoreState('playback', ({ position }) => position);
  const positionMs = getPositionMs(application);
  const { beatIndex, nextBeatMs } = getBeatStatus(grid, positionMs);
  useRenderAfter(playbackRate > 0 ? (nextBeatMs - positionMs) / playbackRate : null);
  return <BeatCells beatIndex={beatIndex} />;
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: 3,
    paddingHorizontal: 4,
  },
  cell: { width: '11.3%', height: 7, borderRadius: 3.5 },
});
