// Package idempotency makes a retried create refer to the row of its first attempt.
package idempotency

import "github.com/google/uuid"

// DeriveID returns the id of the row that userID creates with the Idempotency-Key key, or a random id
// without a key. A retry derives the same id, so the primary key rejects a second row, and the
// caller returns the first one.
func DeriveID(userID uuid.UUID, key *string) uuid.UUID {
	if key == nil {
		return uuid.New()
	}
	return uuid.NewSHA1(userID, []byte(*key))
}
