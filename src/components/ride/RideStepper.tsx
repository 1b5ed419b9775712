import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RideState } from '../../services/api';
import { Divider, Stack, Stepper } from '../common';

const STEPS = ['assigned', 'arrived', 'picked_up', 'delivered'] as const;

/** Marks the steps up to state as done. A screen reader names state, since the next step has not happened. */
export function RideStepper({ state }: { state: RideState }): ReactElement {
  const { t } = useTranslation();
  const stateIndex = STEPS.findIndex(step => step === state);
  return (
    <Stack $gap={0}>
      <Stepper
        labels={STEPS.map(step => t(`driver.state.${step}`))}
        currentIndex={stateIndex + 1}
        announcedIndex={stateIndex}
      />
      <Divider />
    </Stack>
  );
}
