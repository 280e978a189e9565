import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stepper, type StepperProps } from '@/ui/Stepper';

/** Larger than other buttons, because the instructor presses them while moving. */
const BUTTON_SIZE = 60;

type TempoStepperProps = Pick<
  StepperProps,
  'canDecrement' | 'canIncrement' | 'onStep' | 'children'
>;

export function TempoStepper(stepperProps: TempoStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      {...stepperProps}
      buttonSize={BUTTON_SIZE}
      decrementLabel={t('tempo.slower')}
      incrementLabel={t('tempo.faster')}
    />
  );
}
