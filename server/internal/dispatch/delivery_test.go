package dispatch_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestDelivery_PickupStartsTheOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, _ := startDeliveryJob(server, api.RideStatePickedUp)

	assert.Equal(t, api.BookingStateInProgress, order.getBooking().State)
}

func TestDelivery_DeliveredCompletesTheOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, _ := startDeliveryJob(server, api.RideStateDelivered)

	assert.Equal(t, api.BookingStateCompleted, order.getBooking().State)
}

func TestDelivery_KeepsTheFareThatWasFixedAtSubmit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order := submitDelivery(server)
	server.ExecSQL(`UPDATE fare_settings SET base_fare = 500`)

	ride := acceptBooking(order).getRide()

	assert.Equal(t, "110", ride.Fare.String())
	assert.Equal(t, "310", ride.AmountDue.String())
}

func TestDelivery_SearchFindsADriverWhoComesOnlineLater(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	acceptBooking(submitDelivery(server))
	server.AdvanceTime(9 * time.Minute)
	driver := server.CreateOnlineDriver(taxi, 1)

	server.AdvanceTime(5 * time.Second)

	assert.Len(t, driver.ListOffers(), 1)
}

func TestDelivery_SearchFailsAfter10Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order := createFailedDelivery(server)

	assert.Equal(t, new(api.RideFailureNoDriver), order.getRide().Failure)
}

func TestDelivery_FailureLeavesTheOrderOpen(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order := createFailedDelivery(server)

	booking := order.getBooking()
	assert.Equal(t, api.BookingStateAccepted, booking.State)
	assert.Subset(t, booking.AllowedActions, []api.BookingAction{"retry_ride", "switch_to_pickup", "cancel"})
}

func TestDelivery_FailureNotifiesTheSeller(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order := createFailedDelivery(server)

	assert.Contains(t, listNotificationTypes(order.provider.User), api.NotificationTypeRideFailed)
}

func TestDelivery_SwitchToPickupRemovesTheFareOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order := createFailedDelivery(server)

	order.client.Post(order.path+"/switch-to-pickup", nil).RequireStatus(http.StatusOK)
	booking := apitest.Decode[api.Booking](order.client.Post(order.path+"/switch-to-pickup", nil))

	assert.Equal(t, api.FulfilmentPickup, booking.Fulfilment)
	assert.Equal(t, "200", booking.Total.String())
}

func TestDelivery_SwitchToPickupConflictsOnceTheSellerDeliversItself(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order := createFailedDelivery(server)

	order.provider.AdvanceBooking(order.bookingID, api.BookingStateInProgress)

	order.client.Post(order.path+"/switch-to-pickup", nil).RequireError(http.StatusConflict, "action_not_allowed")
}

func TestDelivery_SellersRetryAfterAFailureInTransitCompletesTheOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, first := startDeliveryJob(server, api.RideStatePickedUp)
	first.SetRideState(order.rideID, api.RideStateFailed).RequireStatus(http.StatusOK)
	second := server.CreateOnlineDriver(taxi, 3)

	retried := apitest.Decode[api.Booking](order.provider.Post(order.path+"/retry", nil))
	second.DriveUntil(retried.Ride.ID, api.RideStateDelivered)

	assert.Equal(t, api.BookingStateCompleted, order.getBooking().State)
}

func TestDelivery_SellersStartCancelsARideThatIsNotPickedUp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, _ := startDeliveryJob(server, api.RideStateAssigned)

	order.provider.AdvanceBooking(order.bookingID, api.BookingStateInProgress)

	assert.Equal(t, api.RideStateCancelled, order.getRide().State)
}

func TestDelivery_SellersStartNotifiesTheAssignedDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, driver := startDeliveryJob(server, api.RideStateAssigned)

	order.provider.AdvanceBooking(order.bookingID, api.BookingStateInProgress)

	assert.Contains(t, listNotificationTypes(driver.User), api.NotificationTypeJobCancelled)
}

func TestDelivery_SellerCannotCompleteWhileTheDriverCarriesTheOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, _ := startDeliveryJob(server, api.RideStatePickedUp)

	order.provider.PatchBookingState(order.bookingID, api.BookingStateCompleted).RequireError(http.StatusConflict, "invalid_transition")
}

func TestDelivery_CancellationAfterAssignmentCancelsTheRide(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, _ := startDeliveryJob(server, api.RideStateAssigned)

	order.client.AdvanceBooking(order.bookingID, api.BookingStateCancelled)

	assert.Equal(t, api.RideStateCancelled, order.getRide().State)
}

func TestDelivery_DeliveredConflictsAfterACancellation(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, driver := startDeliveryJob(server, api.RideStateAssigned)

	order.client.AdvanceBooking(order.bookingID, api.BookingStateCancelled)

	driver.SetRideState(order.rideID, api.RideStateDelivered).RequireError(http.StatusConflict, "job_ended")
}

func TestDelivery_CancellationAfterPickupFreesTheDriver(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	order, driver := startDeliveryJob(server, api.RideStatePickedUp)

	order.provider.AdvanceBooking(order.bookingID, api.BookingStateCancelled)

	acceptBooking(submitDelivery(server))
	assert.Len(t, driver.ListOffers(), 1)
}

func createFailedDelivery(server *apitest.Server) rideBooking {
	order := acceptBooking(submitDelivery(server))
	server.AdvanceTime(10 * time.Minute)
	return order
}
