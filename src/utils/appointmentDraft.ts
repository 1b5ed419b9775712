import { type LocationChoice, toAddressInput } from '../components/location/locationChoice';
import type {
  BookingInput,
  CatalogItem,
  Fulfilment,
  ProviderDetail,
  Schedule,
} from '../services/api';

export const APPOINTMENT_STEPS = ['service', 'time', 'patient', 'confirm'] as const;

export type AppointmentStep = (typeof APPOINTMENT_STEPS)[number];

/** The choices that the user made before the form opened. */
export interface AppointmentPreset {
  service?: CatalogItem;
  scheduleId?: string;
  slotStart?: string;
  /** A family member. The user is the patient without one. */
  patientId?: string;
}

export interface AppointmentDraft extends AppointmentPreset {
  fulfilment: Fulfilment;
  location?: LocationChoice;
  notes: string;
}

export function isService(item: CatalogItem): boolean {
  return item.kind === 'service';
}

export function listBookableSchedules(provider: ProviderDetail): Schedule[] {
  return provider.schedules.filter(schedule => schedule.hours.length > 0);
}

/** False until the provider has entered both hours and a service. */
export function isBookable(provider: ProviderDetail): boolean {
  const { items, nextCursor } = provider.catalog;
  return (
    listBookableSchedules(provider).length > 0 && (items.some(isService) || nextCursor !== null)
  );
}

function getOnlyOption<Item>(options: Item[]): Item | undefined {
  return options.length === 1 ? options[0] : undefined;
}

/** Starts from preset, and fills in each choice that has one option. */
export function createAppointmentDraft(
  provider: ProviderDetail,
  preset: AppointmentPreset,
): AppointmentDraft {
  const { items, nextCursor } = provider.catalog;
  const scheduleIds = listBookableSchedules(provider).map(({ id }) => id);
  // A slot is current, but the schedule of a past booking may be gone.
  const presetScheduleId = preset.slotStart
    ? preset.scheduleId
    : scheduleIds.find(id => id === preset.scheduleId);
  return {
    ...preset,
    service: preset.service ?? (nextCursor ? undefined : getOnlyOption(items.filter(isService))),
    scheduleId: presetScheduleId ?? getOnlyOption(scheduleIds),
    fulfilment: provider.fulfilments[0],
    notes: '',
  };
}

export function toAppointmentInput(
  providerId: string,
  { service, scheduleId, slotStart, patientId, fulfilment, location, notes }: AppointmentDraft,
  attachmentUrls: string[],
): BookingInput {
  return {
    kind: 'appointment',
    providerId,
    serviceId: service?.id,
    expectedTotal: service?.price,
    scheduleId,
    slotStart,
    patientId,
    fulfilment,
    ...(fulfilment === 'home' && toAddressInput(location)),
    notes,
    attachmentUrls,
  };
}
