import type { ReactElement } from 'react';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import { SlotPicker } from './SlotPicker';

export function TimeStep({ form }: { form: AppointmentForm }): ReactElement {
  return (
    <SlotPicker
      query={form.slotsQuery}
      providerPhone={form.provider.phone}
      value={form.draft.slotStart}
      previousValue={form.submittedSlotStart}
      onChange={slotStart => form.updateDraft({ slotStart })}
    />
  );
}
