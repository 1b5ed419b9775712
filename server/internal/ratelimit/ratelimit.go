// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across instances and without Redis.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"math"
	"time"

	"github.com/jonboulle/clockwork"

	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
)

// Limit allows MaxAttempts per subject in a Window that starts at the first attempt. A subject is a phone,
// an email address or a user id, and never an IP address, which many subscribers share.
type Limit struct {
	Name        string
	MaxAttempts int
	Window      time.Duration
	ErrorCode   string
}

// Limiter stores each counter under an HMAC with Secret, because a plain hash would reveal a phone.
type Limiter struct {
	Clock  clockwork.Clock
	Secret []byte
}

// CountAttempt adds one attempt of subject and returns a 429 error when that exceeds limit.
// Callers count before they do the limited work, so that concurrent attempts cannot exceed the limit.
func (l Limiter) CountAttempt(ctx context.Context, q *db.Queries, limit Limit, subject string) error {
	now := l.Clock.Now()
	counter, err := q.IncrementAttemptCounter(ctx, db.IncrementAttemptCounterParams{
		KeyHash: l.hashKey(limit, subject), Now: now, ExpiresAt: now.Add(limit.Window),
	})
	if err != nil {
		return fmt.Errorf("count %s: %w", limit.Name, err)
	}
	if counter.AttemptCount > limit.MaxAttempts {
		retryAfterSeconds := int(math.Ceil(counter.ExpiresAt.Sub(now).Seconds()))
		return apperror.New(apperror.KindRateLimited, limit.ErrorCode,
			"the limit of %d %s is reached; retry in %d s", limit.MaxAttempts, limit.Name, retryAfterSeconds,
		).WithDetail("retryAfterSeconds", retryAfterSeconds)
	}
	return nil
}

// UndoAttempt subtracts one attempt that CountAttempt has added.
func (l Limiter) UndoAttempt(ctx context.Context, q *db.Queries, limit Limit, subject string) error {
	return q.DecrementAttemptCounter(ctx, l.hashKey(limit, subject))
}

// ResetAttempts deletes subject's counter.
func (l Limiter) ResetAttempts(ctx context.Context, q *db.Queries, limit Limit, subject string) error {
	return q.DeleteAttemptCounter(ctx, l.hashKey(limit, subject))
}

func (l Limiter) hashKey(limit Limit, subject string) []byte {
	mac := hmac.New(sha256.New, l.Secret)
	mac.Write([]byte(limit.Name + "\x00" + subject))
	return mac.Sum(nil)
}
