import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RideState } from '../../services/api';
import { Stepper } from '../common';

const STEPS = ['assigned', 'arrived', 'picked_up', 'delivered'] as const;

/** Marks the steps up to state as done. */
export function RideStepper({ state }: { state: RideState }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      labels={STEPS.map(step => t(`driver.state.${step}`))}
      currentIndex={STEPS.findIndex(step => step === state) + 1}
    />
  );
}
