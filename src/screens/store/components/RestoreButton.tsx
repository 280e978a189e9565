import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/application/showToast';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';
import { Button } from '@/ui/Button';

export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  const isRestoring = useStoreState(
    'purchases',
    ({ billingRequest }) => billingRequest?.target === 'restore' && !billingRequest.hasTimedOut,
  );

  async function restorePurchases(): Promise<void> {
    const outcome = await application.purchases.restorePurchases();
    if (outcome !== 'busy') showToast(application, { message: t(`store.outcomes.${outcome}`) });
  }

  return (
    <Button
      variant="link"
      label={t('store.restore')}
      isBusy={isRestoring}
      onPress={() => void restorePurchases()}
    />
  );
}
