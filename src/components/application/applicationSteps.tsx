import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { z } from 'zod';
import { Stepper } from '../common';
import {
  addressSchema,
  type Application,
  type ApplicationDraft,
  businessSchema,
  licenseSchema,
  vehicleSchema,
  workSchema,
} from './applicationSchema';
import { BusinessFields } from './BusinessFields';
import { LicenseFields } from './LicenseFields';
import { ProviderAddressFields } from './PositionFields';
import { VehicleFields } from './VehicleFields';
import { WorkFields } from './WorkFields';

interface ApplicationStep {
  name: 'business' | 'location' | 'vehicle' | 'work' | 'license';
  schema: z.ZodType<ApplicationDraft, ApplicationDraft>;
  /** Reads its form from FormProvider. */
  Fields: ComponentType;
}

const licenseStep: ApplicationStep = {
  name: 'license',
  schema: licenseSchema,
  Fields: LicenseFields,
};

export const stepsByRole: Record<Application['role'], ApplicationStep[]> = {
  provider: [
    { name: 'business', schema: businessSchema, Fields: BusinessFields },
    { name: 'location', schema: addressSchema, Fields: ProviderAddressFields },
    licenseStep,
  ],
  driver: [
    { name: 'vehicle', schema: vehicleSchema, Fields: VehicleFields },
    { name: 'work', schema: workSchema, Fields: WorkFields },
    licenseStep,
  ],
};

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
