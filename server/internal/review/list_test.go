package review_test

import (
	"encoding/base64"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
	"wanza.et/server/internal/review"
)

// createHourlyReviews returns the paths of reviews that were written an hour apart.
func (f fixture) createHourlyReviews(starCounts ...int) []string {
	return lo.Map(starCounts, func(stars, _ int) string {
		f.server.Clock.Advance(time.Hour)
		return f.createReview(stars)
	})
}

func (f fixture) getPublicPage(cursor string) api.PublicReviewPage {
	path := fmt.Sprintf("/providers/%s/reviews?limit=2", f.provider.ProviderID)
	if cursor != "" {
		path += "&cursor=" + cursor
	}
	return apitest.Decode[api.PublicReviewPage](f.server.NewAnonymousClient().Get(path))
}

func listStars(reviews []api.PublicReview) []int {
	return lo.Map(reviews, func(item api.PublicReview, _ int) int { return item.Stars })
}

func TestListProviderReviews_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createHourlyReviews(1, 2, 3)

	firstPage := f.getPublicPage("")
	secondPage := f.getPublicPage(*firstPage.NextCursor)

	assert.Equal(t, []int{3, 2, 1}, listStars(append(firstPage.Items, secondPage.Items...)))
}

func TestListProviderReviews_CursorRevealsOnlyTheMonth(t *testing.T) {
	t.Parallel()
	const signatureBytes = 12
	f := newFixture(t)
	f.createHourlyReviews(1, 2, 3)
	page := f.getPublicPage("")

	cursor, err := base64.RawURLEncoding.DecodeString(*page.NextCursor)

	require.NoError(t, err)
	assert.JSONEq(t, fmt.Sprintf(`{"ID": %q, "MonthEnd": "2027-02-01T00:00:00+03:00"}`, page.Items[1].ID), string(cursor[signatureBytes:]))
}

func TestListProviderReviews_SkipsNoReviewAfterTheCursorsReviewIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	paths := f.createHourlyReviews(1, 2, 3)
	cursor := *f.getPublicPage("").NextCursor

	f.client.Delete(paths[1]).RequireStatus(http.StatusNoContent)

	assert.Contains(t, listStars(f.getPublicPage(cursor).Items), 1)
}

func TestListMyReviews_ListsOnlyTheCallersReviews(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createReview(5)
	f.client = f.server.CreateUser(api.RoleClient)
	f.createReview(2)

	page := apitest.Decode[api.ReviewPage](f.client.Get("/me/reviews"))

	require.Len(t, page.Items, 1)
	assert.Equal(t, 2, page.Items[0].Stars)
}

func TestCountStars_ReturnsTheDistribution(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createHourlyReviews(5, 5, 2)

	counts, err := review.CountStars(t.Context(), f.server.DB.Queries, f.provider.ProviderID)

	require.NoError(t, err)
	assert.Equal(t, []int{0, 1, 0, 0, 2}, counts)
}
