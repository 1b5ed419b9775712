import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AppointmentForm, useAppointmentForm } from '../../hooks/useAppointmentForm';
import { useFormatter } from '../../hooks/useFormatter';
import type { Booking, ProviderDetail } from '../../services/api';
import { APPOINTMENT_STEPS, type AppointmentPreset } from '../../utils/appointmentDraft';
import { listSlotLengths } from '../../utils/schedules';
import { Button, ErrorNotice, Header, Notice, Row, Screen, Stepper } from '../common';
import { ConfirmStep } from './ConfirmStep';
import { PatientStep } from './PatientStep';
import { ProviderServiceCard } from './ProviderServiceCard';
import { ServiceStep } from './ServiceStep';
import { TimeStep } from './TimeStep';

const componentByStep = {
  service: ServiceStep,
  time: TimeStep,
  patient: PatientStep,
  confirm: ConfirmStep,
};

interface AppointmentStepperProps {
  provider: ProviderDetail;
  preset: AppointmentPreset;
  onBooked(booking: Booking): void;
}

export function AppointmentStepper({
  provider,
  preset,
  onBooked,
}: AppointmentStepperProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppointmentForm(provider, preset, onBooked);
  const { steps } = form;
  const StepContent = componentByStep[steps.current];
  return (
    // The key starts each step at the top of its content.
    <Screen
      key={steps.current}
      query={steps.current === 'time' ? form.slotsQuery : undefined}
      header={
        <Header title={t('appointment.title')} onBack={steps.goBack}>
          <Stepper
            labels={APPOINTMENT_STEPS.map(step => t(`appointment.steps.${step}`))}
            currentIndex={steps.index}
          />
        </Header>
      }
      footer={<StepFooter form={form} />}
    >
      <DraftSummary form={form} />
      <StepContent form={form} />
    </Screen>
  );
}

function DraftSummary({ form }: { form: AppointmentForm }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { provider, schedule } = form;
  const { service, slotStart } = form.draft;
  if (!service) {
    return (
      <ProviderServiceCard
        provider={provider}
        subtitle={slotStart ? formatDateTime(slotStart) : provider.addressText}
      />
    );
  }
  const slotLengths = listSlotLengths(schedule?.hours ?? []);
  const subtitle =
    slotLengths.length === 1
      ? `${service.name} · ${t('date.minutes', { count: slotLengths[0] })}`
      : service.name;
  return <ProviderServiceCard provider={provider} subtitle={subtitle} price={service.price} />;
}

function StepFooter({ form }: { form: AppointmentForm }): ReactElement {
  const { t } = useTranslation();
  const submitLabel = t(
    form.schedule?.instantConfirmation ? 'appointment.bookNow' : 'appointment.sendRequest',
  );
  const isLastStep = form.steps.current === 'confirm';
  const startsByDate = form.slotsQuery.data;
  const isFullyBooked =
    form.steps.current === 'time' && startsByDate && Object.keys(startsByDate).length === 0;
  const mainAction = isLastStep
    ? { label: submitLabel, onPress: form.submit }
    : { label: t('common.next'), onPress: form.completeStep, isDisabled: isFullyBooked };
  return (
    <>
      {form.missingField && (
        <Notice tone="failed" message={t(`appointment.missing.${form.missingField}`)} />
      )}
      <ErrorNotice error={form.submitError} onRetry={isLastStep ? form.submit : undefined} />
      <Row $gap={10}>
        {form.steps.index > 0 && (
          <Button
            flex={1}
            variant="outline"
            label={t('common.back')}
            isDisabled={form.isSubmitting}
            onPress={form.steps.goBack}
          />
        )}
        <Button flex={2} isBusy={form.isSubmitting} {...mainAction} />
      </Row>
    </>
  );
}
