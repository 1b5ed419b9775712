package review

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/localtime"
	"wanza.et/server/internal/pagination"
)

const maxStars = 5

// publicKey is the cursor of the public list. Anyone can decode it, so it holds no more than the list
// shows: the exact time of a review would reveal a patient.
type publicKey struct {
	ID       uuid.UUID
	MonthEnd time.Time
}

// ListPublic returns a page of providerID's reviews, newest first, without their authors and days.
func (s *Service) ListPublic(ctx context.Context, providerID uuid.UUID, cursor *string, limit *int) (api.PublicReviewPage, error) {
	page, err := pagination.ParseRequest[publicKey](s.Cursors, cursor, limit)
	if err != nil {
		return api.PublicReviewPage{}, err
	}
	after := lo.FromPtr(page.After)
	rows, err := s.DB.ListPublicReviews(ctx, db.ListPublicReviewsParams{
		ProviderID: providerID, HasCursor: page.After != nil, AfterID: after.ID, MonthEnd: after.MonthEnd, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.PublicReviewPage{}, fmt.Errorf("list public reviews: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListPublicReviewsRow) publicKey {
		return publicKey{ID: row.ID, MonthEnd: getMonthEnd(row.CreatedAt)}
	})
	items := lo.Map(rows, func(row db.ListPublicReviewsRow, _ int) api.PublicReview {
		return api.PublicReview{ID: row.ID, Stars: row.Stars, Text: row.Text, Month: row.CreatedAt.In(localtime.Zone).Format("2006-01")}
	})
	return api.PublicReviewPage{Items: items, NextCursor: nextCursor}, nil
}

// CountStars returns the numbers of providerID's reviews with 1 to 5 stars.
func CountStars(ctx context.Context, q *db.Queries, providerID uuid.UUID) ([]int, error) {
	rows, err := q.CountReviewsByStars(ctx, providerID)
	if err != nil {
		return nil, fmt.Errorf("count reviews by stars: %w", err)
	}
	counts := make([]int, maxStars)
	for _, row := range rows {
		counts[row.Stars-1] = row.ReviewCount
	}
	return counts, nil
}

// ListOwn returns a page of clientID's reviews, newest first.
func (s *Service) ListOwn(ctx context.Context, clientID uuid.UUID, params api.ListMyReviewsParams) (api.ReviewPage, error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.ReviewPage{}, err
	}
	after := lo.FromPtr(page.After)
	rows, err := s.DB.ListReviewsOfClient(ctx, db.ListReviewsOfClientParams{
		ClientID: clientID, HasCursor: page.After != nil, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit(),
	})
	if err != nil {
		return api.ReviewPage{}, fmt.Errorf("list reviews of client: %w", err)
	}
	items := lo.Map(rows, func(row db.ListReviewsOfClientRow, _ int) api.Review {
		return ToAPIReview(row.Review, row.ProviderName)
	})
	items, nextCursor := pagination.Trim(page, items, func(item api.Review) pagination.TimeKey {
		return pagination.TimeKey{Time: item.CreatedAt, ID: item.ID}
	})
	return api.ReviewPage{Items: items, NextCursor: nextCursor}, nil
}

// ToAPIReview returns row as its author sees it.
func ToAPIReview(row db.Review, providerName string) api.Review {
	return api.Review{
		ID: row.ID, BookingID: row.BookingID, ClientID: row.ClientID, ProviderID: row.ProviderID,
		ProviderName: providerName, Stars: row.Stars, Text: row.Text, CreatedAt: row.CreatedAt,
	}
}

func getMonthEnd(instant time.Time) time.Time {
	year, month, _ := instant.In(localtime.Zone).Date()
	return time.Date(year, month+1, 1, 0, 0, 0, 0, localtime.Zone)
}
