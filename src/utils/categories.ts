import type { BookingKind, Category } from '../services/api';

/** Decides which screens a category gets; a taxi fleet takes no bookings. Keys are in display order. */
export const bookingKindByCategory: Record<Category, BookingKind | null> = {
  doctor: 'appointment',
  pharmacy: 'order',
  hospital: 'appointment',
  lab: 'appointment',
  imaging: 'appointment',
  homecare: 'appointment',
  oxygen_plant: 'order',
  clinic: 'appointment',
  dental: 'appointment',
  nursing: 'appointment',
  tourism: 'tourism',
  physio: 'appointment',
  ambulance: 'ambulance',
  med_wholesaler: 'order',
  pharma_wholesaler: 'order',
  taxi: null,
};

export const categories = Object.keys(bookingKindByCategory) as Category[];

export function isFleetOperator(category: Category): boolean {
  return category === 'ambulance' || category === 'taxi';
}
