package account

import (
	"context"

	"github.com/google/uuid"

	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/postgres"
)

// maxRecordCount equals the largest page, because family members and addresses are listed in one.
const maxRecordCount = 100

// checkRecordLimit fails the transaction of an insert that took userID past maxRecordCount.
func checkRecordLimit(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, countRecords func(context.Context, uuid.UUID) (int64, error)) error {
	// The lock makes concurrent inserts count each other.
	if _, err := tx.LockAccountRow(ctx, userID); err != nil {
		return err
	}
	recordCount, err := countRecords(ctx, userID)
	if err != nil {
		return err
	}
	if recordCount > maxRecordCount {
		return apperror.Conflict("record_limit_reached", "an account can save at most %d records of this type", maxRecordCount).
			WithDetail("limit", maxRecordCount)
	}
	return nil
}
