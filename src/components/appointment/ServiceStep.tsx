import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppointmentForm } from '../../hooks/useAppointmentForm';
import type { CatalogItem, Fulfilment } from '../../services/api';
import { listBookableSchedules } from '../../utils/appointmentDraft';
import { Field, SectionHeader, SegmentedControl } from '../common';
import { ScheduleField, type ScheduleFieldHandle } from '../schedule/ScheduleField';
import { ServiceList } from './ServiceList';

/** Goes on by itself once both the service and the schedule are chosen. */
export function ServiceStep({ form }: { form: AppointmentForm }): ReactElement {
  const { t } = useTranslation();
  const scheduleField = useRef<ScheduleFieldHandle>(null);
  const { provider, draft } = form;
  const schedules = listBookableSchedules(provider);

  function selectService(service: CatalogItem): void {
    if (draft.scheduleId) {
      form.completeStep({ service });
    } else {
      form.updateDraft({ service });
      scheduleField.current?.open();
    }
  }

  function selectSchedule(scheduleId: string): void {
    const slotStart = scheduleId === draft.scheduleId ? draft.slotStart : undefined;
    const applyChange = draft.service && !draft.scheduleId ? form.completeStep : form.updateDraft;
    applyChange({ scheduleId, slotStart });
  }

  return (
    <>
      {provider.fulfilments.length > 1 && (
        <Field label={t('appointment.where')}>
          <SegmentedControl<Fulfilment>
            options={[
              { value: 'visit', label: t('appointment.atProvider'), icon: Building },
              { value: 'home', label: t('appointment.atHome'), icon: House },
            ]}
            value={draft.fulfilment}
            onChange={fulfilment => form.updateDraft({ fulfilment })}
          />
        </Field>
      )}
      {schedules.length > 1 && (
        <ScheduleField
          ref={scheduleField}
          schedules={schedules}
          value={draft.scheduleId}
          onChange={selectSchedule}
        />
      )}
      <SectionHeader title={t('appointment.chooseService')} />
      <ServiceList provider={provider} value={draft.service} onChange={selectService} />
    </>
  );
}
