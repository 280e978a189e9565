import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { calculateActualBpm } from '@/domain/tempo/tempo';
import type { Track } from '@/domain/tracks/track';
import { formatBpm, formatTempoPercent } from '@/i18n/format';
import { AppText } from '@/ui/AppText';
import { Badge } from '@/ui/Badge';
import { layout } from '@/ui/layout';
import { FontScaleProvider } from '@/ui/theme/fontScale';

type OriginalBpmLabelProps = { track: Track };

export function OriginalBpmLabel({ track }: OriginalBpmLabelProps): ReactElement {
  const { t } = useTranslation();
  if (track.bpmSource === 'fallback')
    return <Badge tone="warning" label={t('tracks.unknownBpm')} />;
  return (
    <View style={layout.alignEnd}>
      <AppText variant="bodyBold" isTabular>
        {formatBpm(track.originalBpm)}
      </AppText>
      <AppText variant="caption">{t('common.bpm')}</AppText>
    </View>
  );
}

type ActualBpmLabelProps = { track: Track; tempoPercent: number };

export function ActualBpmLabel({ track, tempoPercent }: ActualBpmLabelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FontScaleProvider limit="compact">
      <View style={layout.alignEnd}>
        {track.bpmSource === 'fallback' ? (
          <OriginalBpmLabel track={track} />
        ) : (
          <AppText variant="bodyBold" isTabular>
            {formatBpm(calculateActualBpm(track.originalBpm, tempoPercent))}{' '}
            <AppText variant="caption">{t('common.bpm')}</AppText>
          </AppText>
        )}
        <AppText variant="caption" color={tempoPercent === 0 ? undefined : 'accentText'} isTabular>
          {formatTempoPercent(tempoPercent)}
        </AppText>
      </View>
    </FontScaleProvider>
  );
}
