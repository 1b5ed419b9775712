import { z } from 'zod';
import { saveMyDriverBody, saveMyProviderBody } from '../../services/api/generated/validation';
import { i18n } from '../../translations';
import { phoneSchema, withTrim } from '../../utils/validation';
import { locationChoiceSchema } from '../location/locationChoice';
import type { Photo } from '../photo/Photo';

const providerFields = saveMyProviderBody.shape;
const driverFields = saveMyDriverBody.shape;

export const businessSchema = z.object({
  category: providerFields.category,
  name: withTrim(providerFields.name),
  phone: phoneSchema,
  homeService: providerFields.homeService,
});

const positionSchema = z.object({
  location: locationChoiceSchema,
  city: withTrim(providerFields.city),
});

export const addressSchema = positionSchema.extend({
  addressText: withTrim(providerFields.addressText),
});

export const licenseSchema = z.object({
  licenseNo: withTrim(providerFields.licenseNo),
  licensePhoto: z.custom<Photo>(Boolean, { error: () => i18n.t('auth.validation.licensePhoto') }),
});

export const vehicleSchema = z.object({
  type: driverFields.type,
  vehicleDescription: withTrim(driverFields.vehicleDescription),
  plateNumber: withTrim(driverFields.plateNumber),
});

export const workSchema = positionSchema.extend({
  /** The provider that the driver asks to join. Null sends no request. */
  fleetOperator: z.object({ id: z.string(), name: z.string() }).nullable(),
});

const providerApplicationSchema = z.object({
  role: z.literal('provider'),
  ...businessSchema.shape,
  ...addressSchema.shape,
  ...licenseSchema.shape,
  description: withTrim(providerFields.description.unwrap()),
  specialties: providerFields.specialties.unwrap(),
  photo: z.custom<Photo | null>(),
});

const driverApplicationSchema = z.object({
  role: z.literal('driver'),
  ...vehicleSchema.shape,
  ...workSchema.shape,
  ...licenseSchema.shape,
});

export const applicationSchema = z.discriminatedUnion('role', [
  providerApplicationSchema,
  driverApplicationSchema,
]);

export type ProviderApplication = z.output<typeof providerApplicationSchema>;
export type DriverApplication = z.output<typeof driverApplicationSchema>;
export type Application = ProviderApplication | DriverApplication;

/** What the steps of either role have collected so far. */
export type ApplicationDraft = Partial<
  Omit<ProviderApplication, 'role'> & Omit<DriverApplication, 'role'>
>;

export const emptyDraft: ApplicationDraft = {
  homeService: false,
  description: '',
  specialties: [],
  photo: null,
  type: 'taxi',
  fleetOperator: null,
};
