import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ADD_ON_ICONS } from '@/components/addOnIcons';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { layout } from '@/ui/layout';
import { TitleBlock } from '@/ui/TitleBlock';
import { PurchaseButton } from './PurchaseButton';

type AddOnCardProps = { productId: keyof typeof ADD_ON_ICONS; isHighlighted: boolean };

export function AddOnCard({ productId, isHighlighted }: AddOnCardProps): ReactElement {
  const { t } = useTranslation();
  const name = t(`products.${productId}.name`);
  return (
    <Card
      testID={`product-${productId}`}
      isHighlighted={isHighlighted}
      style={[layout.row, styles.card]}
    >
      <IconTile icon={ADD_ON_ICONS[productId]} size={48} />
      <TitleBlock
        title={name}
        titleVariant="heading"
        subtitle={t(`products.${productId}.description`)}
      />
      <PurchaseButton productId={productId} name={name} isCompact />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexWrap: 'wrap', justifyContent: 'flex-end', padding: 14 },
});
