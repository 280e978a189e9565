import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { NoticeCard } from '@/ui/NoticeCard';
import { Spinner } from '@/ui/Spinner';

export function CatalogSpinner(): ReactElement | null {
  const { t } = useTranslation();
  const isLoading = useStoreState('purchases', ({ catalog }) => catalog.status === 'loading');
  return isLoading ? <Spinner label={t('store.loading')} /> : null;
}

export function StoreNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { purchases } = useApplication();
  const { catalog, billingRequest } = useStoreState('purchases', (state) => state);
  if (catalog.status !== 'unavailable' && !billingRequest?.hasTimedOut) return null;

  return (
    <View style={layout.listContent}>
      {catalog.status === 'unavailable' ? (
        <NoticeCard
          icon="cloudOff"
          title={t('store.outcomes.unavailable')}
          description={t('store.unavailableHint')}
        >
          <Chip
            label={t('common.tryAgain')}
            variant="inverse"
            onPress={() => void purchases.loadProducts()}
          />
        </NoticeCard>
      ) : (
        <NoticeCard
          icon="clock"
          title={t('store.timeoutTitle')}
          description={t('store.timeoutHint')}
        />
      )}
    </View>
  );
}
