import { useMutation } from '@tanstack/react-query';
import { useAlerts } from '../contexts/AlertContext';
import { addFavorite, removeFavorite, useListFavorites } from '../services/api';
import { useInvalidatePaths } from './useInvalidatePaths';

interface Favorite {
  /** Shows the requested value while it is being saved. */
  isFavorite: boolean;
  toggleFavorite(): void;
}

export function useFavorite(providerId: string): Favorite {
  const { showError } = useAlerts();
  const invalidatePaths = useInvalidatePaths();
  const favorites = useListFavorites({ query: { refetchOnMount: false } });
  const mutation = useMutation({
    mutationFn: (shouldAdd: boolean) =>
      shouldAdd ? addFavorite(providerId) : removeFavorite(providerId),
    onSuccess: () => invalidatePaths(['/me/favorites']),
    onError: showError,
  });
  const isSaved = favorites.data?.items.some(provider => provider.id === providerId) ?? false;
  return {
    isFavorite: mutation.isPending ? mutation.variables : isSaved,
    toggleFavorite() {
      if (!mutation.isPending) {
        mutation.mutate(!isSaved);
      }
    },
  };
}
