import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useCreateMutation } from '../../hooks/useCreateMutation';
import { useInvalidatePaths } from '../../hooks/useInvalidatePaths';
import { useZodForm } from '../../hooks/useZodForm';
import { type Address, type AddressInput, createAddress, updateAddress } from '../../services/api';
import { createAddressBody } from '../../services/api/generated/validation';
import { i18n } from '../../translations';
import { withTrim } from '../../utils/validation';
import { FormSheet, FormTextField } from '../common';
import {
  createSavedLocationChoice,
  type LocationChoice,
  locationChoiceSchema,
} from '../location/locationChoice';
import { LocationField } from '../location/LocationField';

const addressSchema = z.object({
  label: withTrim(createAddressBody.shape.label),
  location: locationChoiceSchema.refine(({ place }) => place.text.trim() !== '', {
    error: () => i18n.t('common.validation.required'),
  }),
});

/** The control then names the position's source, and does not repeat the address's own label. */
function toEditableLocation(address: Address): LocationChoice {
  const { place } = createSavedLocationChoice(address);
  return { source: address.isApproximate ? 'area' : 'pin', place };
}

interface AddressSheetProps {
  /** The address to edit. The sheet adds one without it. */
  address?: Address;
  onClose(): void;
}

export function AddressSheet({ address, onClose }: AddressSheetProps): ReactElement {
  const { t } = useTranslation();
  const invalidatePaths = useInvalidatePaths();
  const { control, formState, handleSubmit } = useZodForm(addressSchema, {
    label: address?.label ?? '',
    location: address && toEditableLocation(address),
  });
  const mutation = useCreateMutation<AddressInput, Address>(
    (input, options) =>
      address ? updateAddress(address.id, input) : createAddress(input, options),
    {
      reconcile: ({ id }, input) => updateAddress(id, input),
      async onSuccess() {
        await invalidatePaths(['/me/addresses']);
        onClose();
      },
    },
  );
  // An omitted area would keep the area of the previous position.
  const submitForm = handleSubmit(({ label, location: { place } }) =>
    mutation.mutate({ ...place, label, area: place.area ?? '' }),
  );
  return (
    <FormSheet
      title={t(address ? 'profile.address.edit' : 'profile.address.add')}
      hasUnsavedChanges={formState.isDirty}
      mutation={mutation}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        label={t('profile.address.label')}
        placeholder={t('profile.address.labelExample')}
      />
      <Controller
        control={control}
        name="location"
        render={({ field, fieldState }) => (
          <LocationField
            label={t('profile.address.location')}
            value={field.value}
            offersSavedAddresses={false}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormSheet>
  );
}
