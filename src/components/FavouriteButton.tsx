import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';

type FavouriteButtonProps = Pick<IconButtonProps, 'variant' | 'style' | 'onPress'> & {
  name: string;
  isFavourite: boolean;
};

export function FavouriteButton({
  name,
  isFavourite,
  ...buttonProps
}: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="star"
      role="checkbox"
      aria-checked={isFavourite}
      label={t('common.favouriteNamed', { name })}
      color={isFavourite ? 'accent' : 'textSecondary'}
      isFilled={isFavourite}
      {...buttonProps}
    />
  );
}
