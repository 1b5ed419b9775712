package review_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

type fixture struct {
	server   *apitest.Server
	client   *apitest.User
	provider *apitest.Provider
}

type rating struct {
	average float64
	count   int
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	return fixture{server: server, client: server.CreateUser(api.RoleClient), provider: server.CreateProvider(api.CategoryPharmacy)}
}

// createBooking returns the review path of a new booking in state.
func (f fixture) createBooking(state api.BookingState) string {
	return apitest.FormatBookingPath(f.server.InsertPickupOrder(f.client, f.provider, state)) + "/review"
}

// createReview returns the path of a new review.
func (f fixture) createReview(stars int) string {
	path := f.createBooking(api.BookingStateCompleted)
	f.client.Post(path, api.ReviewInput{Stars: stars, Text: new("Quick service")}).RequireStatus(http.StatusCreated)
	return path
}

func (f fixture) getRating() rating {
	provider := apitest.Decode[api.Provider](f.provider.Get("/me/provider"))
	return rating{average: provider.RatingAvg, count: provider.RatingCount}
}

func TestCreateReview_UpdatesTheRating(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createReview(5)
	f.createReview(4)

	assert.Equal(t, rating{average: 4.5, count: 2}, f.getRating())
}

func TestCreateReview_CountsEveryConcurrentReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var requests sync.WaitGroup

	for index := range 20 {
		requests.Go(func() { f.createReview(index%5 + 1) })
	}
	requests.Wait()

	assert.Equal(t, rating{average: 3, count: 20}, f.getRating())
}

func TestCreateReview_RefusesASecondReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createReview(5)

	f.client.Post(path, api.ReviewInput{Stars: 1}).RequireError(http.StatusConflict, "already_reviewed")
}

func TestCreateReview_ReturnsTheFirstReviewOnRetry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createBooking(api.BookingStateCompleted)
	client := f.client.WithHeader("Idempotency-Key", "first-attempt")
	expected := apitest.Decode[api.Review](client.Post(path, api.ReviewInput{Stars: 5}))

	actual := apitest.Decode[api.Review](client.Post(path, api.ReviewInput{Stars: 5}))

	assert.Equal(t, expected, actual)
}

func TestCreateReview_RefusesAnUnfinishedBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createBooking(api.BookingStateInProgress)

	f.client.Post(path, api.ReviewInput{Stars: 5}).RequireError(http.StatusConflict, "booking_not_completed")
}

func TestCreateReview_LimitsTextTo500Characters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createBooking(api.BookingStateCompleted)

	f.client.Post(path, api.ReviewInput{Stars: 5, Text: new(strings.Repeat("ሀ", 501))}).RequireStatus(http.StatusBadRequest)
	f.client.Post(path, api.ReviewInput{Stars: 5, Text: new(strings.Repeat("ሀ", 500))}).RequireStatus(http.StatusCreated)
}

func TestReviewRoutes_AnswerNotFoundToTheProvider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createReview(1)

	for _, method := range []string{http.MethodPost, http.MethodPatch, http.MethodDelete} {
		f.provider.SendJSON(method, path, api.ReviewInput{Stars: 5}).RequireError(http.StatusNotFound, "not_found")
	}
}

func TestUpdateReview_UpdatesTheRating(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.client.Patch(f.createReview(5), api.ReviewInput{Stars: 2}).RequireStatus(http.StatusOK)

	assert.Equal(t, rating{average: 2, count: 1}, f.getRating())
}

func TestUpdateReview_KeepsAnOmittedText(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	updated := apitest.Decode[api.Review](f.client.Patch(f.createReview(5), api.ReviewInput{Stars: 2}))

	assert.Equal(t, "Quick service", updated.Text)
}

func TestDeleteReview_ResetsTheRatingAfterTheLastReview(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.client.Delete(f.createReview(5)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, rating{}, f.getRating())
}
