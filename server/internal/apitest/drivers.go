package apitest

import (
	"math"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/postgres"
)

// Driver is a verified driver and its signed-in account.
type Driver struct {
	*User
	DriverID uuid.UUID
}

// GetPositionAtKm returns the point distanceKm north of DefaultPosition.
func GetPositionAtKm(distanceKm float64) geo.Point {
	return geo.Point{Lat: DefaultPosition.Lat + distanceKm/geo.EarthRadiusKm*180/math.Pi, Lng: DefaultPosition.Lng}
}

// CreateDriver inserts a verified, independent and offline driver whose base is DefaultPosition.
func (s *Server) CreateDriver(vehicleType api.VehicleType) *Driver {
	s.t.Helper()
	driver := &Driver{User: s.CreateUser(api.RoleDriver), DriverID: uuid.New()}
	s.ExecSQL(`INSERT INTO drivers (id, user_id, type, license_no, vehicle_description, plate_number, city,
			base_lat, base_lng, status, submitted_at)
		VALUES ($1, $2, $3, 'DL-1001', 'Blue Toyota Vitz', 'AA 3-41275', 'Addis Ababa', $4, $5, 'verified', $6)`,
		driver.DriverID, driver.UserID, vehicleType, DefaultPosition.Lat, DefaultPosition.Lng, s.Clock.Now())
	require.NoError(s.t, s.DB.RunInTx(s.t.Context(), func(tx *postgres.Tx) error {
		return s.App.Services.Dispatch.HandleDriverStatusChange(s.t.Context(), tx, driver.DriverID)
	}))
	return driver
}

// CreateOnlineDriver is CreateDriver followed by GoOnline.
func (s *Server) CreateOnlineDriver(vehicleType api.VehicleType, distanceKm float64) *Driver {
	s.t.Helper()
	driver := s.CreateDriver(vehicleType)
	driver.GoOnline(distanceKm)
	return driver
}

// GoOnline turns the switch on and reports the position distanceKm north of DefaultPosition.
func (d *Driver) GoOnline(distanceKm float64) api.Presence {
	d.server.t.Helper()
	position := GetPositionAtKm(distanceKm)
	return Decode[api.Presence](d.Put("/me/driver/presence", api.PresenceInput{IsOnline: true, Lat: &position.Lat, Lng: &position.Lng}))
}

// GoOffline turns the switch off.
func (d *Driver) GoOffline() {
	d.server.t.Helper()
	d.Put("/me/driver/presence", api.PresenceInput{IsOnline: false}).RequireStatus(http.StatusOK)
}

// JoinFleet links the driver to provider, which confirms the link.
func (d *Driver) JoinFleet(provider *Provider) {
	d.server.t.Helper()
	d.Put("/me/driver/fleet-link", api.FleetLinkRequest{ProviderID: provider.ProviderID}).RequireStatus(http.StatusOK)
	provider.Post("/me/provider/drivers/"+d.DriverID.String()+"/confirm", nil).RequireStatus(http.StatusNoContent)
}

// ListOffers returns the driver's open offers.
func (d *Driver) ListOffers() []api.JobOffer {
	d.server.t.Helper()
	return Decode[api.JobOfferPage](d.Get("/me/driver/offers")).Items
}

// ListJobs returns the first page of the driver's jobs in tab.
func (d *Driver) ListJobs(tab api.JobTab) []api.Job {
	d.server.t.Helper()
	return Decode[api.JobPage](d.Get("/me/driver/jobs?tab=" + string(tab))).Items
}

// SetRideState sends one step of a ride.
func (c *Client) SetRideState(rideID uuid.UUID, state api.RideState) *Response {
	return c.Patch("/rides/"+rideID.String()+"/state", api.RideStateChange{State: state})
}

// DriveUntil accepts the ride's offer and takes each regular step up to and including target.
func (d *Driver) DriveUntil(rideID uuid.UUID, target api.RideState) {
	d.server.t.Helper()
	for _, state := range []api.RideState{api.RideStateAssigned, api.RideStateArrived, api.RideStatePickedUp, api.RideStateDelivered} {
		d.SetRideState(rideID, state).RequireStatus(http.StatusOK)
		if state == target {
			return
		}
	}
}
