import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import { createBookingBodyNotesMax } from '../../services/api/generated/validation';
import { SectionHeader, TextField } from '../common';
import { LocationField } from '../location/LocationField';
import { AttachmentField } from '../photo/AttachmentField';
import { PatientList } from './PatientList';

/** The address is the only field without a default, so it comes first and stays in view on a small phone. */
export function PatientStep({ form }: { form: AppointmentForm }): ReactElement {
  const { t } = useTranslation();
  const { draft, updateDraft } = form;
  return (
    <>
      {draft.fulfilment === 'home' && (
        <LocationField
          offersSavedAddresses
          label={t('appointment.homeAddress')}
          value={draft.location}
          error={form.missingField === 'address' ? t('common.validation.required') : undefined}
          onChange={location => updateDraft({ location })}
        />
      )}
      <SectionHeader title={t('appointment.choosePatient')} />
      <PatientList value={draft.patientId} onChange={patientId => updateDraft({ patientId })} />
      <TextField
        isOptional
        multiline
        label={t('appointment.notes')}
        placeholder={t('appointment.notesExample')}
        maxLength={createBookingBodyNotesMax}
        value={draft.notes}
        onChangeText={notes => updateDraft({ notes })}
      />
      <AttachmentField
        isOptional
        label={t('appointment.attachments')}
        attachments={form.attachments}
      />
    </>
  );
}
