package review

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

var (
	errNotCompleted    = apperror.Conflict("booking_not_completed", "only a completed booking can have a review")
	errAlreadyReviewed = apperror.Conflict("already_reviewed", "the booking already has a review")
)

// Create reviews clientID's completed booking. A second review is an already_reviewed conflict.
func (s *Service) Create(ctx context.Context, clientID, bookingID uuid.UUID, input api.ReviewInput, idempotencyKey *string) (api.Review, error) {
	textinput.Trim(input.Text)
	id := idempotency.DeriveID(clientID, idempotencyKey)
	return s.changeReview(ctx, clientID, bookingID, func(tx *postgres.Tx, providerID uuid.UUID) (db.Review, error) {
		err := tx.InsertReview(ctx, db.InsertReviewParams{
			ID: id, BookingID: bookingID, ClientID: clientID, ProviderID: providerID,
			Stars: input.Stars, Text: lo.FromPtr(input.Text), CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return db.Review{}, fmt.Errorf("insert review: %w", err)
		}
		row, err := tx.GetReviewOfBooking(ctx, db.GetReviewOfBookingParams{ID: id, BookingID: bookingID})
		if postgres.IsNoRows(err) {
			return db.Review{}, errAlreadyReviewed
		}
		return row, err
	})
}

// Update edits the review of clientID's booking. An omitted text keeps its value.
func (s *Service) Update(ctx context.Context, clientID, bookingID uuid.UUID, input api.ReviewInput) (api.Review, error) {
	textinput.Trim(input.Text)
	return s.changeReview(ctx, clientID, bookingID, func(tx *postgres.Tx, _ uuid.UUID) (db.Review, error) {
		return tx.UpdateReview(ctx, db.UpdateReviewParams{BookingID: bookingID, Stars: input.Stars, Text: input.Text})
	})
}

// Delete removes the review of clientID's booking.
func (s *Service) Delete(ctx context.Context, clientID, bookingID uuid.UUID) error {
	_, err := s.changeReview(ctx, clientID, bookingID, func(tx *postgres.Tx, _ uuid.UUID) (db.Review, error) {
		return tx.DeleteReview(ctx, bookingID)
	})
	return err
}

// DeleteAllOfClient removes clientID's reviews and their share of the providers' ratings.
func DeleteAllOfClient(ctx context.Context, tx *postgres.Tx, clientID uuid.UUID) error {
	providerIDs, err := tx.LockProvidersReviewedByClient(ctx, clientID)
	if err != nil {
		return fmt.Errorf("lock reviewed providers: %w", err)
	}
	if err := tx.DeleteReviewsOfClient(ctx, clientID); err != nil {
		return fmt.Errorf("delete reviews: %w", err)
	}
	return tx.RecalculateRatings(ctx, providerIDs)
}

// changeReview runs change and then recalculates the provider's rating. It holds the provider's row lock
// throughout, so that the recalculation sees every concurrent review.
func (s *Service) changeReview(
	ctx context.Context, clientID, bookingID uuid.UUID, change func(tx *postgres.Tx, providerID uuid.UUID) (db.Review, error),
) (api.Review, error) {
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Review, error) {
		booking, err := tx.GetReviewedBooking(ctx, db.GetReviewedBookingParams{BookingID: bookingID, ClientID: clientID})
		if err != nil {
			return api.Review{}, postgres.MapNotFound(err, "booking")
		}
		if booking.State != api.BookingStateCompleted || booking.ProviderID == nil {
			return api.Review{}, errNotCompleted
		}
		providerName, err := tx.LockReviewedProvider(ctx, *booking.ProviderID)
		if err != nil {
			return api.Review{}, fmt.Errorf("lock provider: %w", err)
		}
		row, err := change(tx, *booking.ProviderID)
		if err != nil {
			return api.Review{}, postgres.MapNotFound(err, "review")
		}
		return ToAPIReview(row, providerName), tx.RecalculateRatings(ctx, []uuid.UUID{row.ProviderID})
	})
}
