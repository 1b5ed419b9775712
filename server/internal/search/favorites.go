package search

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// maxFavoriteCount keeps the list within one page.
const maxFavoriteCount = 100

const listFavoritesSQL = "SELECT " + providerColumns + `
	FROM favorites f JOIN providers p ON p.id = f.provider_id
	WHERE f.user_id = @user_id AND p.status = 'verified'
	ORDER BY f.created_at DESC, p.id LIMIT @row_limit`

// ListFavorites returns the user's favorites, newest first. One that is not verified is hidden until it is again.
func (s *Service) ListFavorites(ctx context.Context, userID uuid.UUID) (api.ProviderSummaryPage, error) {
	rows, err := queryRows[providerRow](ctx, s.DB, listFavoritesSQL, pgx.NamedArgs{"user_id": userID}, maxFavoriteCount)
	if err != nil {
		return api.ProviderSummaryPage{}, err
	}
	items, err := s.summarizeProviders(ctx, rows)
	return api.ProviderSummaryPage{Items: items}, err
}

// AddFavorite adds a verified provider to the user's favorites. A repeat has no effect.
func (s *Service) AddFavorite(ctx context.Context, userID, providerID uuid.UUID) error {
	if _, err := s.DB.GetSearchVerifiedProvider(ctx, providerID); err != nil {
		return postgres.MapNotFound(err, "provider")
	}
	return s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		// The lock holds the limit under concurrent requests.
		if _, err := tx.LockAccountRow(ctx, userID); err != nil {
			return err
		}
		favoriteCount, err := tx.CountOtherFavorites(ctx, db.CountOtherFavoritesParams{UserID: userID, ProviderID: providerID})
		if err != nil {
			return err
		}
		if favoriteCount >= maxFavoriteCount {
			return apperror.Conflict("too_many_favorites", "a user can have at most %d favorites", maxFavoriteCount).
				WithDetail("limit", maxFavoriteCount)
		}
		return tx.InsertFavorite(ctx, db.InsertFavoriteParams{UserID: userID, ProviderID: providerID, CreatedAt: s.Clock.Now()})
	})
}

// RemoveFavorite succeeds also when the provider is not a favorite.
func (s *Service) RemoveFavorite(ctx context.Context, userID, providerID uuid.UUID) error {
	return s.DB.DeleteFavorite(ctx, db.DeleteFavoriteParams{UserID: userID, ProviderID: providerID})
}
