import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PlayPauseButton } from '@/components/PlayPauseButton';
import { useStoreState } from '@/hooks/useStoreState';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { layout } from '@/ui/layout';
import { RecoveryLayout } from './RecoveryLayout';

type RenderErrorScreenProps = { onRetry: () => void };

export function RenderErrorScreen({ onRetry }: RenderErrorScreenProps): ReactElement {
  const { t } = useTranslation();
  const isIdle = useStoreState('playback', ({ state }) => state === 'idle');
  return (
    <RecoveryLayout>
      <EmptyState
        icon="circleAlert"
        title={t('recovery.renderErrorTitle')}
        description={t('recovery.renderErrorDescription')}
      >
        <Button label={t('recovery.backToLibrary')} onPress={onRetry} />
      </EmptyState>
      <View style={layout.center}>
        {!isIdle && <PlayPauseButton variant="inverse" size={76} />}
      </View>
    </RecoveryLayout>
  );
}
