import { useFormatter } from '../../hooks/useFormatter';
import { useLanguage } from '../../hooks/useLanguage';
import type { Seller } from '../../services/api';
import { translateAreaName } from '../../utils/areas';
import { preventLineBreaks } from '../../utils/lineBreaks';

/** Returns a provider's distance, or its city when the request had no position. */
export function useLocationLabel({
  distanceKm,
  city,
}: Pick<Seller, 'distanceKm' | 'city'>): string {
  const { formatDistance } = useFormatter();
  const language = useLanguage();
  return distanceKm === undefined
    ? preventLineBreaks(translateAreaName(city, language))
    : formatDistance(distanceKm);
}
