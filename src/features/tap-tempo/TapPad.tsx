import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { createTouchDownProps } from '@/ui/createTouchDownProps';
import { layout } from '@/ui/layout';
import { ScalePressable } from '@/ui/ScalePressable';

type TapPadProps = {
  bpmText: string;
  /** True while `bpmText` is the stored BPM and not the user's. */
  isDimmed: boolean;
  description: string;
  onTap: (timestampMs: number) => void;
};

export function TapPad({ bpmText, isDimmed, description, onTap }: TapPadProps): ReactElement {
  const { t } = useTranslation();
  const minHeight = useWindowDimensions().height / 4;

  return (
    <ScalePressable
      aria-label={t('tapTempo.tapToBeat')}
      aria-valuetext={bpmText}
      {...createTouchDownProps(onTap)}
    >
      <Card isInverse radius="largeCard" style={[layout.center, styles.pad, { minHeight }]}>
        <AppText variant="timer" isTabular color={isDimmed ? 'textSecondary' : undefined}>
          {bpmText}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {description}
        </AppText>
      </Card>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({ pad: { padding: 12 } });
