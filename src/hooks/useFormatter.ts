import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store';
import { createDateFormatter, type DateFormatter } from '../utils/dateFormatter';
import { formatAmount } from '../utils/money';
import { useLanguage } from './useLanguage';

export interface Formatter extends DateFormatter {
  /** "ETB 1,234.50" */
  formatMoney(amount: string): string;
  /** "1.2 km" */
  formatDistance(distanceKm: number): string;
}

/** Formats values in the user's language, calendar and clock. */
export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const isEnglish = useLanguage() === 'en';
  const calendar =
    useAppSelector(state => state.preferences.calendar) ?? (isEnglish ? 'gregorian' : 'ethiopian');
  const clock =
    useAppSelector(state => state.preferences.clock) ?? (isEnglish ? 'international' : 'ethiopian');
  return useMemo(
    () => ({
      ...createDateFormatter(t, calendar, clock),
      formatMoney: amount => t('common.money', { amount: formatAmount(amount) }),
      formatDistance: distanceKm => t('common.distance', { distance: distanceKm }),
    }),
    [t, calendar, clock],
  );
}
