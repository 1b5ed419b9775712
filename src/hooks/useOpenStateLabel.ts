import { useTranslation } from 'react-i18next';
import type { OpenState } from '../services/api';
import { addDays, getToday, toLocalDate } from '../utils/calendar';
import { useFormatter } from './useFormatter';

/**
 * Returns a function that describes an open state: "Open until 18:00", "Opens tomorrow at 09:00".
 * The function returns undefined for a cached state whose changesAt has passed.
 */
export function useOpenStateLabel(): (openState: OpenState) => string | undefined {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatter();
  return ({ isOpen, changesAt }) => {
    if (!changesAt) {
      return t(isOpen ? 'search.openState.always' : 'search.openState.unknown');
    }
    if (Date.parse(changesAt) <= Date.now()) {
      return undefined;
    }
    const date = toLocalDate(changesAt);
    if (date === addDays(getToday(), 1)) {
      const key = isOpen ? 'search.openState.untilTomorrow' : 'search.openState.opensTomorrow';
      return t(key, { time: formatTime(changesAt) });
    }
    const time = date === getToday() ? formatTime(changesAt) : formatDateTime(changesAt);
    return t(isOpen ? 'search.openState.until' : 'search.openState.opens', { time });
  };
}
