import type { ComponentType } from 'react';
import type { z } from 'zod';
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
