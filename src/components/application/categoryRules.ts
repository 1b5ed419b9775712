import type { Category } from '../../services/api';
import { bookingKindByCategory } from '../../utils/categories';

/** Home care is always given at home, and the question has no meaning for transport and tourism. */
export function isHomeServiceOptional(category: Category): boolean {
  const kind = bookingKindByCategory[category];
  return category !== 'homecare' && (kind === 'appointment' || kind === 'order');
}

export function hasSpecialties(category: Category): boolean {
  const kind = bookingKindByCategory[category];
  return kind === 'appointment' || kind === 'tourism';
}
