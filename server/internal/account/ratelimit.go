package account

import (
	"context"
	"fmt"
	"math"
	"time"

	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
)

// rateLimit allows maxAttempts per subject in a window that starts at the first attempt. A subject is a phone,
// an email address or a user id, and never an IP address, which many subscribers share.
type rateLimit struct {
	name        string
	maxAttempts int
	window      time.Duration
	errorCode   string
}

var (
	passwordLimit    = rateLimit{name: "password attempts", maxAttempts: 10, window: 15 * time.Minute, errorCode: "rate_limited"}
	codeRequestLimit = rateLimit{name: "code requests", maxAttempts: 10, window: time.Hour, errorCode: "rate_limited"}
	wrongCodeLimit   = rateLimit{name: "wrong codes", maxAttempts: 10, window: 24 * time.Hour, errorCode: "too_many_wrong_codes"}
)

// countAttempt adds one attempt of subject and returns a 429 error when that exceeds limit.
// Callers count before they check a secret, so that concurrent guesses cannot exceed the limit.
func (s *Service) countAttempt(ctx context.Context, q *db.Queries, limit rateLimit, subject string) error {
	now := s.Clock.Now()
	counter, err := q.IncrementAttemptCounter(ctx, db.IncrementAttemptCounterParams{
		KeyHash: s.hashCounterKey(limit, subject), Now: now, ExpiresAt: now.Add(limit.window),
	})
	if err != nil {
		return fmt.Errorf("count %s: %w", limit.name, err)
	}
	if counter.AttemptCount > limit.maxAttempts {
		retryAfterSeconds := int(math.Ceil(counter.ExpiresAt.Sub(now).Seconds()))
		return apperror.New(apperror.KindRateLimited, limit.errorCode,
			"the limit of %d %s is reached; retry in %d s", limit.maxAttempts, limit.name, retryAfterSeconds,
		).WithDetail("retryAfterSeconds", retryAfterSeconds)
	}
	return nil
}

func (s *Service) hashCounterKey(limit rateLimit, subject string) []byte {
	return s.calculateHMAC(limit.name, subject)
}
