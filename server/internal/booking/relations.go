package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/review"
)

type bookingsByID = map[uuid.UUID]*api.Booking

// relation is a part of a booking that another table holds.
type relation struct {
	appliesTo func(booking *record) bool
	attach    func(ctx context.Context, q *db.Queries, bookings bookingsByID) error
}

func (s *Service) listRelations(viewer api.Party) []relation {
	attachMessages := func(ctx context.Context, q *db.Queries, bookings bookingsByID) error {
		return attachMessageSummaries(ctx, q, bookings, viewer)
	}
	return []relation{
		{func(*record) bool { return true }, attachTimelines},
		{func(b *record) bool { return b.Kind == api.BookingKindOrder }, attachOrderLines},
		// Reviews are anonymous, so the provider does not see which booking one belongs to.
		{func(b *record) bool { return b.State == api.BookingStateCompleted && viewer == api.PartyClient }, attachReviews},
		{func(b *record) bool { return b.hasMessage }, attachMessages},
		{func(b *record) bool { return b.hasRide }, s.attachLatestRides},
	}
}

func attachTimelines(ctx context.Context, q *db.Queries, bookings bookingsByID) error {
	events, err := q.ListBookingEvents(ctx, lo.Keys(bookings))
	for _, event := range events {
		booking := bookings[event.BookingID]
		booking.Timeline = append(booking.Timeline, api.TimelineEvent{
			State: event.State, Actor: event.Actor, ReasonCode: event.ReasonCode, Reason: event.Reason, CreatedAt: event.CreatedAt,
		})
	}
	return err
}

func attachReviews(ctx context.Context, q *db.Queries, bookings bookingsByID) error {
	reviews, err := q.ListBookingReviews(ctx, lo.Keys(bookings))
	for _, row := range reviews {
		booking := bookings[row.BookingID]
		booking.Review = new(review.ToAPIReview(row, booking.Provider.Name))
	}
	return err
}

func attachMessageSummaries(ctx context.Context, q *db.Queries, bookings bookingsByID, viewer api.Party) error {
	summaries, err := q.ListBookingMessageSummaries(ctx, db.ListBookingMessageSummariesParams{BookingIds: lo.Keys(bookings), Viewer: viewer})
	for _, summary := range summaries {
		booking := bookings[summary.BookingID]
		booking.UnreadMessageCount = summary.UnreadCount
		booking.LastMessageText = &summary.LastText
	}
	return err
}
