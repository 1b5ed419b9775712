package dispatch

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/geo"
	"wanza.et/server/internal/pagination"
)

type jobKey struct {
	UpdatedAt      time.Time
	SequenceNumber int64
}

// ListOffers returns the driver's open offer, if any. It holds no name, phone, address or item.
func (s *Service) ListOffers(ctx context.Context, driverID uuid.UUID) (api.JobOfferPage, error) {
	now := s.Clock.Now()
	rows, err := s.DB.ListRideOffers(ctx, db.ListRideOffersParams{DriverID: driverID, Now: now})
	if err != nil {
		return api.JobOfferPage{}, fmt.Errorf("list offers: %w", err)
	}
	offers := lo.Map(rows, func(row db.ListRideOffersRow, _ int) api.JobOffer {
		ride := &row.Ride
		return api.JobOffer{
			RideID: ride.ID, Purpose: ride.Purpose, PickupArea: ride.PickupArea, DropArea: ride.DropArea,
			DistanceKm: ride.DistanceKm, Fare: ride.Fare, AmountToCollect: calculateAmountDue(ride), ExpiresAt: *ride.DeadlineAt,
			PickupDistanceKm: geo.CalculateDistanceKm(geo.Point{Lat: row.DriverLat, Lng: row.DriverLng}, getPickupPoint(ride)),
		}
	})
	return api.JobOfferPage{Items: offers, ServerTime: now}, nil
}

// ListJobs returns the driver's active job, or a page of past jobs without contacts and addresses.
func (s *Service) ListJobs(ctx context.Context, driverID uuid.UUID, params api.ListJobsParams) (api.JobPage, error) {
	if params.Tab == api.JobTabActive {
		rows, err := s.DB.ListActiveRideJobs(ctx, driverID)
		return api.JobPage{Items: lo.Map(rows, func(row db.ListActiveRideJobsRow, _ int) api.Job { return toActiveJob(row) })}, err
	}
	page, err := pagination.ParseRequest[jobKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.JobPage{}, err
	}
	query := db.ListPastRideJobsParams{DriverID: driverID, RowLimit: page.RowLimit()}
	if page.After != nil {
		query.AfterUpdatedAt, query.AfterSequenceNumber = &page.After.UpdatedAt, page.After.SequenceNumber
	}
	rows, err := s.DB.ListPastRideJobs(ctx, query)
	if err != nil {
		return api.JobPage{}, fmt.Errorf("list past jobs: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.ListPastRideJobsRow) jobKey {
		return jobKey{row.Ride.UpdatedAt, row.Ride.SequenceNumber}
	})
	pastJobs := lo.Map(rows, func(row db.ListPastRideJobsRow, _ int) api.Job { return toJob(&row.Ride, row.Reference) })
	return api.JobPage{Items: pastJobs, NextCursor: nextCursor}, nil
}

func toJob(ride *db.Ride, reference string) api.Job {
	return api.Job{
		RideID: ride.ID, Reference: reference, Purpose: ride.Purpose, State: ride.State,
		PickupArea: ride.PickupArea, DropArea: ride.DropArea,
		DistanceKm: ride.DistanceKm, Fare: ride.Fare, AmountToCollect: calculateAmountDue(ride),
		NextStates: listDriverSteps(ride.State), UpdatedAt: ride.UpdatedAt,
	}
}

func toActiveJob(row db.ListActiveRideJobsRow) api.Job {
	job := toJob(&row.Ride, row.Reference)
	route := GetRoute(&row.Ride)
	job.Pickup, job.Drop, job.IsDropApproximate = &route.Pickup, &route.Drop, &route.IsDropApproximate
	job.Contact = &api.Contact{Name: row.ClientName, Phone: lo.FromPtr(row.ClientPhone)}
	if row.Ambulance != nil {
		job.Contact.Phone = row.Ambulance.ContactPhone
		job.PatientCondition = lo.EmptyableToPtr(row.Ambulance.PatientCondition)
	}
	if job.Purpose == api.RidePurposeDelivery {
		job.PickupContact = &api.Contact{Name: *row.ProviderName, Phone: *row.ProviderPhone}
	}
	return job
}
