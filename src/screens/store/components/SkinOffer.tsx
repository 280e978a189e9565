import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SkinCard } from '@/components/SkinCard';
import type { ProductId, SkinId } from '@/domain/entitlements/products';
import { useSetting, useUpdateSettings } from '@/hooks/useRecords';
import { useProductOffer } from '@/screens/store/useProductOffer';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/overlay/Sheet';
import { PurchaseButton } from './PurchaseButton';
import { SkinPreview } from './SkinPreview';

type SkinOfferProps = { skinId: SkinId & ProductId; isHighlighted: boolean };

export function SkinOffer({ skinId, isHighlighted }: SkinOfferProps): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isActive = useSetting('activeSkin') === skinId;
  const { statusText, isOwned } = useProductOffer(skinId);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const name = t(`skins.${skinId}`);

  function activateSkin(): void {
    updateSettings({ activeSkin: skinId });
    setIsPreviewOpen(false);
  }

  return (
    <>
      <SkinCard
        skinId={skinId}
        description={statusText}
        isHighlighted={isHighlighted}
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <Sheet title={name} subtitle={t('store.skinHint')} onClose={() => setIsPreviewOpen(false)}>
          <SkinPreview skinId={skinId} />
          {isOwned ? (
            <Button
              label={isActive ? t('common.done') : t('store.useSkin')}
              onPress={activateSkin}
            />
          ) : (
            <PurchaseButton productId={skinId} name={name} onPurchased={activateSkin} />
          )}
        </Sheet>
      )}
    </>
  );
}
