import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Stepper } from '../common';
import type { Application } from './applicationSchema';
import { stepsByRole } from './applicationSteps';

// Four labels need the panel's padding too on a 320 dp screen.
const FullWidth = styled.View`
  margin: 0px -12px;
`;

interface RegistrationStepperProps {
  role: Application['role'];
  /** 0 is the account, which comes before the application's steps. */
  currentIndex: number;
}

export function RegistrationStepper({
  role,
  currentIndex,
}: RegistrationStepperProps): ReactElement {
  const { t } = useTranslation();
  const labels = stepsByRole[role].map(step => t(`auth.step.${step.name}`));
  return (
    <FullWidth>
      <Stepper labels={[t('auth.step.account'), ...labels]} currentIndex={currentIndex} />
    </FullWidth>
  );
}
