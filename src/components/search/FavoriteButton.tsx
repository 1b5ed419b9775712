import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFavorite } from '../../hooks/useFavorite';
import { IconButton, type IconProps } from '../common';

function FilledHeart(props: IconProps): ReactElement {
  return <Heart {...props} fill={props.color} />;
}

export function FavoriteButton({ providerId }: { providerId: string }): ReactElement {
  const { t } = useTranslation();
  const { isFavorite, toggleFavorite } = useFavorite(providerId);
  return (
    <IconButton
      icon={isFavorite ? FilledHeart : Heart}
      label={t(isFavorite ? 'search.favorites.remove' : 'search.favorites.add')}
      onPress={toggleFavorite}
    />
  );
}
