import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApplication } from '@/hooks/useApplication';
import { useStoreState } from '@/hooks/useStoreState';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';

type PlayPauseButtonProps = Pick<IconButtonProps, 'variant' | 'size'>;

export function PlayPauseButton(buttonProps: PlayPauseButtonProps): ReactElement {
  const { t } = useTranslation();
  const { playback } = useApplication();
  const action = useStoreState('playback', ({ state }) => (state === 'playing' ? 'pause' : 'play'));
  return (
    <IconButton
      icon={action}
      isFilled
      label={t(`common.${action}`)}
      onPress={playback[action]}
      {...buttonProps}
    />
  );
}
