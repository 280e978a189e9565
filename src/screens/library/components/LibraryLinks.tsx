import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOwned } from '@/hooks/useRecords';
import { useStoreState } from '@/hooks/useStoreState';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { MenuRow } from '@/ui/MenuRow';

export function LibraryLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trackCount = useStoreState('records', ({ tracks }) => tracks.size);
  const isTimerOwned = useIsOwned('timer');

  return (
    <Card style={layout.cardInset}>
      <MenuRow
        icon="music"
        label={t('tracks.title')}
        aria-label={t('tracks.title')}
        onPress={() => navigation.navigate('Tracks')}
      >
        <AppText variant="caption">{trackCount}</AppText>
        <Icon name="chevronRight" size={18} />
      </MenuRow>
      {isTimerOwned && (
        <MenuRow
          icon="timer"
          label={t('products.timer.name')}
          onPress={() => navigation.navigate('TimerSetup')}
        >
          <Icon name="chevronRight" size={18} />
        </MenuRow>
      )}
    </Card>
  );
}
