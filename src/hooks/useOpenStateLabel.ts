import { useTranslation } from 'react-i18next';
import type { OpenState } from '../services/api';
import { getToday, toLocalDate } from '../utils/calendar';
import { useFormatter } from './useFormatter';

/** Returns a function that describes an open state: "Open until 18:00", "Opens Tomorrow · 09:00". */
export function useOpenStateLabel(): (openState: OpenState) => string {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  return ({ isOpen, changesAt }) => {
    if (!changesAt) {
      return t(isOpen ? 'search.openState.always' : 'search.openState.unknown');
    }
    const time =
      toLocalDate(changesAt) === getToday() ? formatTime(changesAt) : formatDateTime(changesAt);
    return t(isOpen ? 'search.openState.until' : 'search.openState.opens', { time });
  };
}
