package accountlifecycle_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestSuspend_AppliesOnTheNextRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.SetUserStatus(f.client.UserID, api.UserStatusSuspended)

	f.client.Get("/bookings").RequireError(http.StatusForbidden, "account_suspended")
}

func TestSuspend_ShowsTheReasonToTheUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.SetUserStatus(f.client.UserID, api.UserStatusSuspended)

	assert.Equal(t, new(apitest.SuspensionReason), apitest.Decode[api.User](f.client.Get("/me")).StatusReason)
}

func TestSuspend_ClosesTheSockets(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	socket := f.client.OpenSocket()

	f.admin.SetUserStatus(f.client.UserID, api.UserStatusSuspended)

	socket.RequireClosed()
}

func TestSuspend_CancelsOnlyRequestedAndAcceptedBookings(t *testing.T) {
	t.Parallel()
	for state, expectedState := range map[api.BookingState]api.BookingState{
		api.BookingStateRequested:  api.BookingStateCancelled,
		api.BookingStateAccepted:   api.BookingStateCancelled,
		api.BookingStateInProgress: api.BookingStateInProgress,
	} {
		t.Run(string(state), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			bookingID := f.createOrder(state)

			f.admin.SetUserStatus(f.pharmacy.UserID, api.UserStatusSuspended)

			assert.Equal(t, expectedState, f.client.GetBooking(bookingID).State)
		})
	}
}

func TestSuspend_LetsTheOtherPartyCancelABookingInProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createOrder(api.BookingStateInProgress)

	f.admin.SetUserStatus(f.pharmacy.UserID, api.UserStatusSuspended)

	f.client.PatchBookingState(bookingID, api.BookingStateCancelled).RequireStatus(http.StatusOK)
}

func TestSuspend_LetsTheClientOfAResubmittedProviderCancelABookingInProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	bookingID := f.createOrder(api.BookingStateInProgress)
	f.server.ExecSQL("UPDATE providers SET status = 'pending'")

	f.admin.SetUserStatus(f.pharmacy.UserID, api.UserStatusSuspended)

	f.client.PatchBookingState(bookingID, api.BookingStateCancelled).RequireStatus(http.StatusOK)
}

func TestSuspend_SuspendsAVerifiedProvider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.SetUserStatus(f.pharmacy.UserID, api.UserStatusSuspended)

	assert.Equal(t, api.VerificationStatusSuspended, getProviderStatus(f.pharmacy))
}

func TestSuspend_FailsTheDriversRide(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	driver := f.server.CreateOnlineDriver(api.VehicleTypeAmbulance, 1)
	booking := f.startAmbulanceRide(driver, personalPlace, api.RideStateAssigned)

	f.admin.SetUserStatus(driver.UserID, api.UserStatusSuspended)

	assert.Equal(t, api.RideStateFailed, f.client.GetBooking(booking.ID).Ride.State)
}

func TestReinstate_RestoresTheProvidersEarlierStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, expectedStatus := range []api.VerificationStatus{
		api.VerificationStatusVerified, api.VerificationStatusPending, api.VerificationStatusRejected,
	} {
		provider := f.server.CreateProvider(api.CategoryLab, apitest.WithStatus(expectedStatus))

		f.admin.SetUserStatus(provider.UserID, api.UserStatusSuspended, api.UserStatusActive)

		assert.Equal(t, expectedStatus, getProviderStatus(provider))
	}
}

func TestReinstate_LetsADriverWorkAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	driver := f.server.CreateDriver(api.VehicleTypeAmbulance)

	f.admin.SetUserStatus(driver.UserID, api.UserStatusSuspended, api.UserStatusActive)

	driver.GoOnline(1)
	booking := f.startAmbulanceRide(driver, personalPlace, api.RideStateAssigned)
	assert.Equal(t, api.BookingStateAccepted, f.client.GetBooking(booking.ID).State)
}

func TestReinstate_CannotRestoreADeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	deleteAccount(f.pharmacy.User)

	f.admin.PatchUserStatus(f.pharmacy.UserID, api.UserStatusActive).RequireError(http.StatusNotFound, "not_found")
}
