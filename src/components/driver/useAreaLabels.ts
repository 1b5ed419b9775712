import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { translateAreaName } from '../../utils/areas';

interface RideAreas {
  pickupArea: string;
  dropArea: string;
}

/** Returns a ride's areas in the user's language, and a general word for an end that has no area. */
export function useAreaLabels({ pickupArea, dropArea }: RideAreas): RideAreas {
  const { t } = useTranslation();
  const language = useLanguage();
  return {
    pickupArea: translateAreaName(pickupArea, language) || t('ride.pickup'),
    dropArea: translateAreaName(dropArea, language) || t('ride.destination'),
  };
}
