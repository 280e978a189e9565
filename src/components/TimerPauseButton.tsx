import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pauseTimer, resumeTimer } from '@/application/timer/timerControls';
import { useApplication } from '@/hooks/useApplication';
import { IconButton, type IconButtonProps } from '@/ui/IconButton';

type TimerPauseButtonProps = Pick<IconButtonProps, 'variant' | 'size'> & { isPaused: boolean };

export function TimerPauseButton({
  isPaused,
  ...buttonProps
}: TimerPauseButtonProps): ReactElement {
  const { t } = useTranslation();
  const application = useApplication();
  return (
    <IconButton
      icon={isPaused ? 'play' : 'pause'}
      isFilled
      label={isPaused ? t('timer.resume') : t('timer.pause')}
      onPress={() => (isPaused ? resumeTimer(application) : pauseTimer(application))}
      {...buttonProps}
    />
  );
}
