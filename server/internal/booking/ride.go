package booking

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/postgres"
)

// lockRide locks a ride's booking and then the ride.
func (s *Service) lockRide(ctx context.Context, tx *postgres.Tx, rideID uuid.UUID) (*record, *db.Ride, error) {
	bookingID, err := tx.GetRideBookingID(ctx, rideID)
	if err != nil {
		return nil, nil, postgres.MapNotFound(err, "ride")
	}
	booking, err := s.lockBooking(ctx, tx, bookingID)
	if err != nil {
		return nil, nil, err
	}
	ride, err := tx.LockRide(ctx, rideID)
	return booking, &ride, err
}

// updateRidesAfterTransition creates or ends the ride of a booking of any kind that has a new state.
func (s *Service) updateRidesAfterTransition(ctx context.Context, tx *postgres.Tx, booking *record, applied change) error {
	isDelivery := booking.Fulfilment == api.FulfilmentDelivery
	switch {
	case applied.Actor == api.ActorDriver:
		return nil // The ride caused this transition.
	case isDelivery && booking.State == api.BookingStateAccepted:
		return s.startDeliveryRide(ctx, tx, booking, uuid.New())
	case isDelivery && booking.State == api.BookingStateInProgress:
		return s.Dispatch.CancelRideBeforePickup(ctx, tx, booking.ID) // The seller delivers the order itself.
	case isFinished(booking.State):
		return s.endRideOfFinishedBooking(ctx, tx, booking, applied)
	default:
		return nil
	}
}

func (s *Service) endRideOfFinishedBooking(ctx context.Context, tx *postgres.Tx, booking *record, applied change) error {
	ride, err := dispatch.LockOpenRide(ctx, tx, booking.ID)
	if ride == nil || outlivesBooking(ride.Purpose, ride.State, booking.State) {
		return err
	}
	if applied.ReasonCode == api.TimelineReasonExpired {
		return s.Dispatch.FailRide(ctx, tx, ride, api.RideFailureExpired)
	}
	return s.Dispatch.CancelRide(ctx, tx, ride)
}

// syncBookingWithRide moves a booking after its ambulance or delivery ride has changed state.
func (s *Service) syncBookingWithRide(ctx context.Context, tx *postgres.Tx, booking *record, ride *db.Ride, actor api.Actor) error {
	switch {
	case dispatch.IsPassengerRide(ride.Purpose):
		return nil
	case ride.State == api.RideStatePickedUp && booking.State == api.BookingStateAccepted:
		return s.applyChange(ctx, tx, booking, change{State: api.BookingStateInProgress, Actor: actor})
	case ride.State == api.RideStateDelivered:
		if ride.Purpose == api.RidePurposeAmbulance {
			booking.Total, booking.DistanceKm = *ride.Fare, ride.DistanceKm
		}
		return s.applyChange(ctx, tx, booking, change{State: api.BookingStateCompleted, Actor: actor})
	case ride.Purpose == api.RidePurposeAmbulance:
		return s.syncAmbulanceDriver(ctx, tx, booking, ride, actor)
	default:
		return nil
	}
}

func (s *Service) attachLatestRides(ctx context.Context, q *db.Queries, bookings bookingsByID) error {
	rides, err := s.Dispatch.ListLatestRides(ctx, q, lo.Keys(bookings))
	for bookingID, ride := range rides {
		booking := bookings[bookingID]
		if booking.Viewer == api.PartyProvider {
			ride.AllowedActions = []api.RideAction{}
		}
		booking.Ride = &ride
	}
	return err
}

// getProviderPlace returns the provider's end of a ride. Its area is the city, since an offer shows no name.
func getProviderPlace(provider *api.BookingProvider) api.Place {
	return api.Place{Lat: provider.Lat, Lng: provider.Lng, Text: provider.Name + ", " + provider.AddressText, Area: &provider.City}
}
