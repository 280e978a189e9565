import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { resetBlockStarts, setBlockStart } from '@/application/countdown/countdownControls';
import { reportResult } from '@/application/reportResult';
import { getCountdownGrid } from '@/domain/countdown/countdownGrid';
import type { Track } from '@/domain/tracks/track';
import { useApplication } from '@/hooks/useApplication';
import { AppText } from '@/ui/AppText';
import { Chip } from '@/ui/Chip';
import { createTouchDownProps } from '@/ui/createTouchDownProps';
import { layout } from '@/ui/layout';
import { FontScaleProvider } from '@/ui/theme/fontScale';
import { BeatCounter } from './BeatCounter';

type CountdownPanelProps = { track: Track };

export function CountdownPanel({ track }: CountdownPanelProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const grid = getCountdownGrid(track);

  if (grid === null) {
    const isAnalysing = track.beatGridStatus === 'pending' && track.bpmSource !== 'fallback';
    return (
      <View style={[layout.center, styles.panel]}>
        <AppText variant="caption" isCentered>
          {isAnalysing ? t('countdown.analysing') : t('errors.noBeatGrid')}
        </AppText>
      </View>
    );
  }

  return (
    <FontScaleProvider limit="compact">
      <View style={[layout.compactRow, styles.panel]}>
        <BeatCounter grid={grid} />
        {track.blockAnchorsMs.length > 0 && (
          <Chip
            icon="rotateCcw"
            isLabelHidden
            label={t('countdown.reset')}
            onPress={() => reportResult(application, resetBlockStarts(application, track.id))}
          />
        )}
        <Chip
          label={t('countdown.setBlockStart')}
          {...createTouchDownProps(() => reportResult(application, setBlockStart(application)))}
          style={styles.blockStartButton}
        />
      </View>
    </FontScaleProvider>
  );
}

const styles = StyleSheet.create({
  panel: { minHeight: 44, paddingBottom: 4 },
  blockStartButton: { maxWidth: '45%' },
});
