package sample

import (
	"context"
	"log/slog"
	"time"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/httpapi"
)

const (
	stepInterval = 2 * time.Second
	// stepDistanceKm makes a ride across town take about a minute.
	stepDistanceKm = 0.25
)

type simulatedDriver struct {
	services  *httpapi.Handler
	principal auth.Principal
	position  geo.Point
}

// StartSimulatedDrivers keeps a taxi and an ambulance online that accept every offer and drive it, until ctx ends.
func StartSimulatedDrivers(ctx context.Context, services *httpapi.Handler) {
	for index, definition := range driverDefinitions {
		if !definition.isSimulated {
			continue
		}
		driver, err := signInDriver(ctx, services, formatPhone(api.RoleDriver, index))
		if err != nil {
			slog.Warn("sign in simulated driver", "name", definition.fullName, "error", err)
			continue
		}
		go driver.driveUntilDone(ctx)
	}
}

func signInDriver(ctx context.Context, services *httpapi.Handler, phone string) (*simulatedDriver, error) {
	session, err := services.Accounts.Login(ctx, api.LoginRequest{Phone: phone, Password: password})
	if err != nil {
		return nil, err
	}
	principal, err := services.Authenticator.Authenticate(ctx, session.AccessToken)
	if err != nil {
		return nil, err
	}
	profile, err := services.Dispatch.GetDriver(ctx, principal.DriverID)
	return &simulatedDriver{services: services, principal: principal, position: geo.Point{Lat: profile.Lat, Lng: profile.Lng}}, err
}

func (d *simulatedDriver) driveUntilDone(ctx context.Context) {
	for {
		if err := d.simulateTick(ctx); err != nil && ctx.Err() == nil {
			slog.Warn("move simulated driver", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(stepInterval):
		}
	}
}

func (d *simulatedDriver) simulateTick(ctx context.Context) error {
	driverID := d.principal.DriverID
	presence := api.PresenceInput{IsOnline: true, Lat: &d.position.Lat, Lng: &d.position.Lng}
	if _, err := d.services.Bookings.SavePresence(ctx, driverID, presence); err != nil {
		return err
	}
	jobs, err := d.services.Dispatch.ListJobs(ctx, driverID, api.ListJobsParams{Tab: api.JobTabActive})
	if err != nil {
		return err
	}
	if len(jobs.Items) > 0 {
		return d.advanceJob(ctx, jobs.Items[0])
	}
	offers, err := d.services.Dispatch.ListOffers(ctx, driverID)
	if err != nil || len(offers.Items) == 0 {
		return err
	}
	return d.setRideState(ctx, offers.Items[0].RideID, api.RideStateAssigned)
}

func (d *simulatedDriver) advanceJob(ctx context.Context, job api.Job) error {
	pickup := geo.Point{Lat: job.Pickup.Lat, Lng: job.Pickup.Lng}
	destination := lo.FromPtr(job.Drop)
	drop := geo.Point{Lat: lo.FromPtrOr(destination.Lat, pickup.Lat), Lng: lo.FromPtrOr(destination.Lng, pickup.Lng)}
	switch {
	case job.State == api.RideStateAssigned && d.moveToward(pickup):
		return d.setRideState(ctx, job.RideID, api.RideStateArrived)
	case job.State == api.RideStateArrived:
		return d.setRideState(ctx, job.RideID, api.RideStatePickedUp)
	case job.State == api.RideStatePickedUp && d.moveToward(drop):
		return d.setRideState(ctx, job.RideID, api.RideStateDelivered)
	default:
		return nil
	}
}

// moveToward advances by stepDistanceKm and reports whether the driver has reached target.
func (d *simulatedDriver) moveToward(target geo.Point) bool {
	distanceKm := geo.CalculateDistanceKm(d.position, target)
	if distanceKm <= stepDistanceKm {
		d.position = target
		return true
	}
	fraction := stepDistanceKm / distanceKm
	d.position.Lat += (target.Lat - d.position.Lat) * fraction
	d.position.Lng += (target.Lng - d.position.Lng) * fraction
	return false
}

func (d *simulatedDriver) setRideState(ctx context.Context, rideID api.ID, state api.RideState) error {
	_, err := d.services.Bookings.ChangeRideState(ctx, d.principal, rideID, api.RideStateChange{State: state})
	return err
}
