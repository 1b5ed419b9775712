import { useState } from 'react';
import {
  type ApiError,
  type Booking,
  type FamilyMember,
  type ProviderDetail,
  type Schedule,
  useListFamilyMembers,
} from '../services/api';
import {
  APPOINTMENT_STEPS,
  type AppointmentDraft,
  type AppointmentPreset,
  type AppointmentStep,
  createAppointmentDraft,
  toAppointmentInput,
} from '../utils/appointmentDraft';
import { type Attachments, useAttachments } from './useAttachments';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import {
  type FreeSlotsQuery,
  isSlotConflict,
  SLOT_PATHS,
  useFreeSlots,
  useResetSlots,
} from './useFreeSlots';
import { useInvalidatePaths } from './useInvalidatePaths';
import { type Steps, useSteps } from './useSteps';
import { useSubmitBooking } from './useSubmitBooking';

export type RequiredField = 'service' | 'schedule' | 'slot' | 'patient' | 'address' | 'attachments';

const requiredFieldsByStep: Record<AppointmentStep, RequiredField[]> = {
  service: ['schedule', 'service'],
  time: ['slot'],
  patient: ['patient', 'address', 'attachments'],
  confirm: [],
};

export interface AppointmentForm {
  provider: ProviderDetail;
  draft: AppointmentDraft;
  schedule?: Schedule;
  familyMember?: FamilyMember;
  steps: Steps<AppointmentStep>;
  slotsQuery: FreeSlotsQuery;
  attachments: Attachments;
  /** The field that kept the user from leaving the current step. */
  missingField?: RequiredField;
  /** The slot of the last submission. */
  submittedSlotStart?: string;
  submitError: ApiError | null;
  isSubmitting: boolean;
  updateDraft(change: Partial<AppointmentDraft>): void;
  /** Applies change and, when that completes the current step, goes to the next unanswered one. */
  completeStep(change?: Partial<AppointmentDraft>): void;
  submit(): void;
}

export function useAppointmentForm(
  provider: ProviderDetail,
  preset: AppointmentPreset,
  onBooked: (booking: Booking) => void,
): AppointmentForm {
  const [draft, setDraft] = useState(() => createAppointmentDraft(provider, preset));
  const [validatedStep, setValidatedStep] = useState<AppointmentStep>();
  const attachments = useAttachments('attachment');
  const familyMember = useListFamilyMembers().data?.items.find(({ id }) => id === draft.patientId);
  const steps = useSteps(APPOINTMENT_STEPS, step => isAnswered(step, draft));
  const needsSlots = steps.current === 'time' || !draft.slotStart;
  const slotsQuery = useFreeSlots(provider.id, draft.scheduleId, needsSlots);
  const resetSlots = useResetSlots(provider.id);
  const invalidatePaths = useInvalidatePaths();
  const mutation = useSubmitBooking({
    onSuccess() {
      void invalidatePaths(SLOT_PATHS);
    },
    onError: recoverFromError,
  });
  useDiscardConfirmation(Boolean(draft.notes || draft.location || attachments.items.length));

  function findMissingField(
    step: AppointmentStep,
    values: AppointmentDraft,
  ): RequiredField | undefined {
    const isFilled: Record<RequiredField, boolean> = {
      service: values.service !== undefined,
      schedule: values.scheduleId !== undefined,
      slot: values.slotStart !== undefined,
      patient: values.patientId === familyMember?.id,
      address: values.fulfilment !== 'home' || Boolean(values.location?.place.text.trim()),
      attachments: !attachments.isIncomplete,
    };
    return requiredFieldsByStep[step].find(field => !isFilled[field]);
  }

  /** A step whose default the user has not seen is complete, but not answered. */
  function isAnswered(step: AppointmentStep, values: AppointmentDraft): boolean {
    const hasUnseenDefault =
      (step === 'service' && provider.fulfilments.length > 1) ||
      (step === 'patient' && !preset.patientId);
    return step !== 'confirm' && !hasUnseenDefault && !findMissingField(step, values);
  }

  function recoverFromError(error: ApiError): void {
    if (isSlotConflict(error)) {
      setDraft({ ...draft, slotStart: undefined });
      resetSlots();
      steps.goTo('time');
    } else if (error.code === 'service_unavailable') {
      setDraft({ ...draft, service: undefined });
      void invalidatePaths(SLOT_PATHS);
      steps.goTo('service');
    } else if (error.code === 'price_changed' && draft.service) {
      setDraft({ ...draft, service: { ...draft.service, price: String(error.details.total) } });
      void invalidatePaths(SLOT_PATHS);
    }
  }

  function updateDraft(change: Partial<AppointmentDraft>): void {
    setDraft(current => ({ ...current, ...change }));
    if (mutation.isError) {
      mutation.reset();
    }
  }

  function completeStep(change: Partial<AppointmentDraft> = {}): void {
    const values = { ...draft, ...change };
    const isComplete = !findMissingField(steps.current, values);
    updateDraft(change);
    setValidatedStep(isComplete ? undefined : steps.current);
    if (isComplete) {
      steps.goForward(step => isAnswered(step, values));
    }
  }

  return {
    provider,
    draft,
    schedule: provider.schedules.find(({ id }) => id === draft.scheduleId),
    familyMember,
    steps,
    slotsQuery,
    attachments,
    missingField:
      validatedStep === steps.current ? findMissingField(steps.current, draft) : undefined,
    submittedSlotStart: mutation.variables?.slotStart ?? undefined,
    submitError: mutation.error,
    isSubmitting: mutation.isPending || mutation.isSuccess,
    updateDraft,
    completeStep,
    submit: () =>
      mutation.mutate(toAppointmentInput(provider.id, draft, attachments.urls), {
        onSuccess: onBooked,
      }),
  };
}
