package booking

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/dispatch"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/phone"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

// prepareAmbulance requires only the pickup, because an emergency must not fail on a missing detail.
func (s *Service) prepareAmbulance(ctx context.Context, tx *postgres.Tx, draft *draft) error {
	pickup, destination := draft.Input.Pickup, lo.FromPtr(draft.Input.Destination)
	if err := checkAmbulancePlaces(pickup, destination); err != nil {
		return err
	}
	contactPhone, err := resolveContactPhone(ctx, tx.Queries, draft)
	if err != nil {
		return err
	}
	draft.ExpiresAt = new(draft.CreatedAt.Add(dispatch.AmbulanceSearchTimeout))
	draft.Ambulance = &api.AmbulanceDetails{
		Pickup: *pickup, Destination: draft.Input.Destination,
		PatientCondition: textinput.TrimOrEmpty(draft.Input.PatientCondition), ContactPhone: contactPhone,
	}
	if destination.Lat == nil {
		return nil
	}
	estimate, err := dispatch.QuoteFare(ctx, tx.Queries,
		geo.Point{Lat: pickup.Lat, Lng: pickup.Lng}, geo.Point{Lat: *destination.Lat, Lng: *destination.Lng})
	draft.Total, draft.DistanceKm = estimate.Fare, &estimate.DistanceKm
	return err
}

func checkAmbulancePlaces(pickup *api.Place, destination api.Destination) error {
	switch {
	case pickup == nil:
		return apperror.Required("pickup")
	case lo.FromPtr(pickup.IsApproximate) && strings.TrimSpace(pickup.Text) == "":
		return apperror.Required("pickup.text")
	case (destination.Lat == nil) != (destination.Lng == nil):
		return apperror.Required(lo.Ternary(destination.Lat == nil, "destination.lat", "destination.lng"))
	default:
		return nil
	}
}

// resolveContactPhone returns the input's contactPhone in E.164, or the client's phone when it is blank.
func resolveContactPhone(ctx context.Context, q *db.Queries, draft *draft) (string, error) {
	if contactPhone := textinput.TrimOrEmpty(draft.Input.ContactPhone); contactPhone != "" {
		return phone.Normalize("contactPhone", contactPhone)
	}
	client, err := q.GetAccount(ctx, draft.ClientID)
	return lo.FromPtr(client.Phone), err
}

func (s *Service) startAmbulanceRide(ctx context.Context, tx *postgres.Tx, booking *record, _ *draft) error {
	return s.createAmbulanceRide(ctx, tx, booking, uuid.New())
}

func (s *Service) createAmbulanceRide(ctx context.Context, tx *postgres.Tx, booking *record, rideID uuid.UUID) error {
	route := dispatch.Route{Pickup: booking.Ambulance.Pickup, Drop: lo.FromPtr(booking.Ambulance.Destination)}
	if booking.DistanceKm != nil {
		route.Estimate = &api.RideEstimate{DistanceKm: *booking.DistanceKm, Fare: booking.Total}
	}
	return s.Dispatch.CreateRide(ctx, tx, booking.Booking, dispatch.RideRequest{ID: rideID, Purpose: api.RidePurposeAmbulance, Route: route})
}

// syncAmbulanceDriver accepts the booking for the operator of a new driver, and reopens it when the ride
// loses its driver.
func (s *Service) syncAmbulanceDriver(ctx context.Context, tx *postgres.Tx, booking *record, ride *db.Ride, actor api.Actor) error {
	switch ride.State {
	case api.RideStateAssigned:
		booking.ProviderID = ride.ProviderID
		return s.applyChange(ctx, tx, booking, change{State: api.BookingStateAccepted, Actor: actor})
	case api.RideStateSearching, api.RideStateFailed:
		return s.reopenAmbulanceRequest(ctx, tx, booking, ride, actor)
	default:
		return nil
	}
}

func (s *Service) reopenAmbulanceRequest(ctx context.Context, tx *postgres.Tx, booking *record, ride *db.Ride, actor api.Actor) error {
	if booking.State == api.BookingStateInProgress {
		// The patient is now where the vehicle stopped.
		driver, err := tx.GetDriverPresence(ctx, *ride.DriverID)
		if err != nil {
			return err
		}
		booking.Ambulance.Pickup = api.Place{Lat: *driver.Lat, Lng: *driver.Lng}
	}
	if !booking.IsProviderFixed {
		booking.ProviderID = nil
	}
	s.restartAmbulanceExpiry(tx, booking)
	return s.applyChange(ctx, tx, booking, change{
		State: api.BookingStateRequested, Actor: actor,
		ReasonCode: api.TimelineReasonDriverWithdrew, Reason: lo.FromPtr(ride.FailureReason),
	})
}

func (s *Service) restartAmbulanceExpiry(tx *postgres.Tx, booking *record) {
	booking.ExpiresAt = new(s.Clock.Now().Add(dispatch.AmbulanceSearchTimeout))
	s.scheduleExpiry(tx, *booking.ExpiresAt)
}

// copyAmbulanceRequest returns the input that repeats booking. It drops a chosen operator that can no
// longer be booked, so that the retry reaches the others.
func copyAmbulanceRequest(ctx context.Context, q *db.Queries, booking *record, current view) (*api.BookingInput, error) {
	details := booking.Ambulance
	input := &api.BookingInput{
		Kind: booking.Kind, PatientID: booking.PatientID, Notes: &booking.Notes, AttachmentUrls: &current.AttachmentUrls,
		Pickup: &details.Pickup, Destination: details.Destination,
		PatientCondition: &details.PatientCondition, ContactPhone: &details.ContactPhone,
	}
	if !booking.IsProviderFixed {
		return input, nil
	}
	status, err := q.GetRideProviderStatus(ctx, *booking.ProviderID)
	if status == api.VerificationStatusVerified {
		input.ProviderID = booking.ProviderID
	}
	return input, err
}
