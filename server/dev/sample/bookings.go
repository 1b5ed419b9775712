package sample

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/localtime"
	"wanza.et/server/internal/provider"
)

// createPastVisits gives each provider that takes visits a completed and reviewed one from every client.
func (s *seeder) createPastVisits(ctx context.Context, clients []auth.Principal, providers []verifiedProvider) {
	reviews := []api.ReviewInput{
		{Stars: 5, Text: new("We were seen on time, and everything was explained clearly.")},
		{Stars: 5, Text: new("በጣም ጥሩ አገልግሎት ነው። አመሰግናለሁ።")},
		{Stars: 4, Text: new("Tajaajila gaarii argadheera.")},
		{Stars: 5},
		{Stars: 4, Text: new("Kind staff. Parking is difficult.")},
	}
	for providerIndex, visited := range providers {
		if kind, _ := provider.GetBookingKind(visited.category); kind != api.BookingKindAppointment || visited.category == api.CategoryHomecare {
			continue
		}
		for clientIndex, client := range clients {
			bookingID := s.requestVisit(ctx, client, visited, 1, 9+clientIndex)
			s.applyStates(ctx, visited, bookingID, api.BookingStateAccepted, api.BookingStateInProgress, api.BookingStateCompleted)
			lo.Must(s.Reviews.Create(ctx, client.UserID, bookingID, reviews[(providerIndex+clientIndex)%len(reviews)], nil))
		}
	}
	lo.Must(s.DB.Pool.Exec(ctx, "DELETE FROM notifications"))
}

// createOpenBookings gives the first client an accepted visit, and the first doctor and pharmacy requests to answer.
func (s *seeder) createOpenBookings(ctx context.Context, clients []auth.Principal, providers []verifiedProvider) {
	doctor, pharmacy := findProvider(providers, api.CategoryDoctor), findProvider(providers, api.CategoryPharmacy)
	lo.Must0(s.Search.AddFavorite(ctx, clients[0].UserID, doctor.owner.ProviderID))

	acceptedID := s.requestVisit(ctx, clients[0], doctor, 3, 10)
	s.applyStates(ctx, doctor, acceptedID, api.BookingStateAccepted)
	lo.Must(s.Messages.Send(ctx, doctor.owner.UserID, acceptedID, api.MessageInput{Text: new("Please bring the vaccination card.")}, nil))

	s.requestVisit(ctx, clients[1], doctor, 2, 9)
	lo.Must(s.Bookings.Create(ctx, clients[2], api.BookingInput{
		Kind: api.BookingKindOrder, ProviderID: &pharmacy.owner.ProviderID, Fulfilment: new(api.FulfilmentPickup),
		Lines: &[]api.OrderLineInput{{ItemID: lo.LastOrEmpty(pharmacy.items).ID, Qty: 4}},
	}, nil))
}

func (s *seeder) requestVisit(ctx context.Context, client auth.Principal, visited verifiedProvider, dayOffset, hour int) uuid.UUID {
	slotStart := localtime.StartOfDay(s.clock.Now()).AddDate(0, 0, dayOffset).Add(time.Duration(hour) * time.Hour)
	return lo.Must(s.Bookings.Create(ctx, client, api.BookingInput{
		Kind: api.BookingKindAppointment, ProviderID: &visited.owner.ProviderID, Fulfilment: new(api.FulfilmentVisit),
		ServiceID: &visited.items[0].ID, SlotStart: &slotStart,
	}, nil)).ID
}

func (s *seeder) applyStates(ctx context.Context, actor verifiedProvider, bookingID uuid.UUID, states ...api.BookingState) {
	for _, state := range states {
		lo.Must(s.Bookings.ChangeState(ctx, actor.owner, bookingID, api.BookingStateChange{State: state}))
	}
}
