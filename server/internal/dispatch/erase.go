package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wanza.et/server/internal/postgres"
)

// EraseUser removes what dispatch holds about a deleted account: its fleet links, a driver's details and
// position, and the places of a client's rides. Call it after the account's rides have ended.
func (s *Service) EraseUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	driverIDs, err := tx.ListDriverIDsLinkedToUser(ctx, userID)
	if err != nil {
		return fmt.Errorf("list linked drivers: %w", err)
	}
	for _, driverID := range driverIDs {
		driver, err := tx.LockDriverByID(ctx, driverID)
		if err != nil {
			return fmt.Errorf("lock driver: %w", err)
		}
		if err := s.clearFleetLink(ctx, tx, driver); err != nil {
			return err
		}
	}
	if err := tx.EraseDriverDetails(ctx, userID); err != nil {
		return fmt.Errorf("erase driver: %w", err)
	}
	return tx.EraseClientRidePlaces(ctx, userID)
}
