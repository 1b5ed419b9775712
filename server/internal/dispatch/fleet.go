package dispatch

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/notification"
	"wanza.et/server/internal/postgres"
)

// RequestFleetLink asks providerID to add the driver to its fleet, in place of any other link. Asking again changes nothing.
func (s *Service) RequestFleetLink(ctx context.Context, driverID, providerID uuid.UUID) (api.Driver, error) {
	return s.modifyDriver(ctx, driverID, func(tx *postgres.Tx, profile db.ListDriverProfilesRow) error {
		ownerUserID, err := tx.GetFleetOwner(ctx, providerID)
		if err != nil || lo.FromPtr(profile.Driver.FleetProviderID) == providerID {
			return postgres.MapNotFound(err, "provider")
		}
		err = s.saveFleetLink(ctx, tx, profile.Driver, db.SetDriverFleetLinkParams{
			FleetProviderID: &providerID, FleetUserID: &ownerUserID, FleetLinkStatus: new(api.FleetLinkStatusRequested),
		})
		if err != nil {
			return err
		}
		return s.Notifications.Notify(ctx, tx, notification.Entry{
			UserID: ownerUserID, Type: api.NotificationTypeFleetRequested,
			SubjectName: profile.FullName, SubjectUserID: &profile.Driver.UserID,
		})
	})
}

// LeaveFleet ends the driver's link or withdraws the request.
func (s *Service) LeaveFleet(ctx context.Context, driverID uuid.UUID) (api.Driver, error) {
	return s.modifyDriver(ctx, driverID, func(tx *postgres.Tx, profile db.ListDriverProfilesRow) error {
		return s.clearFleetLink(ctx, tx, profile.Driver)
	})
}

// ConfirmFleetDriver accepts a join request. A driver who has not asked providerID is not found.
func (s *Service) ConfirmFleetDriver(ctx context.Context, providerID, driverID uuid.UUID) error {
	return s.modifyFleetDriver(ctx, providerID, driverID, func(tx *postgres.Tx, profile db.ListDriverProfilesRow) error {
		driver := profile.Driver
		if isConfirmed(driver.FleetLinkStatus) {
			return nil
		}
		err := s.saveFleetLink(ctx, tx, driver, db.SetDriverFleetLinkParams{
			FleetProviderID: &providerID, FleetUserID: driver.FleetUserID, FleetLinkStatus: new(api.FleetLinkStatusConfirmed),
		})
		if err != nil {
			return err
		}
		return s.notifyAboutLink(ctx, tx, driver.UserID, api.NotificationTypeFleetConfirmed, *profile.FleetName)
	})
}

// RemoveFleetDriver ends a link or refuses a join request. The driver finishes a running job.
func (s *Service) RemoveFleetDriver(ctx context.Context, providerID, driverID uuid.UUID) error {
	return s.modifyFleetDriver(ctx, providerID, driverID, func(tx *postgres.Tx, profile db.ListDriverProfilesRow) error {
		if err := s.clearFleetLink(ctx, tx, profile.Driver); err != nil {
			return err
		}
		return s.notifyAboutLink(ctx, tx, profile.Driver.UserID, api.NotificationTypeFleetRemoved, *profile.FleetName)
	})
}

type driverEdit func(tx *postgres.Tx, profile db.ListDriverProfilesRow) error

// modifyDriver runs edit on the locked driver and returns the resulting profile.
func (s *Service) modifyDriver(ctx context.Context, driverID uuid.UUID, edit driverEdit) (api.Driver, error) {
	err := s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		if _, err := tx.LockDriverByID(ctx, driverID); err != nil {
			return postgres.MapNotFound(err, "driver")
		}
		profile, err := getProfile(ctx, tx.Queries, driverID)
		if err != nil {
			return err
		}
		return edit(tx, profile)
	})
	if err != nil {
		return api.Driver{}, err
	}
	return s.GetDriver(ctx, driverID)
}

func (s *Service) modifyFleetDriver(ctx context.Context, providerID, driverID uuid.UUID, edit driverEdit) error {
	_, err := s.modifyDriver(ctx, driverID, func(tx *postgres.Tx, profile db.ListDriverProfilesRow) error {
		if lo.FromPtr(profile.Driver.FleetProviderID) != providerID {
			return apperror.NotFound("driver")
		}
		return edit(tx, profile)
	})
	return err
}

func (s *Service) clearFleetLink(ctx context.Context, tx *postgres.Tx, driver db.Driver) error {
	return s.saveFleetLink(ctx, tx, driver, db.SetDriverFleetLinkParams{})
}

// saveFleetLink replaces the link of a locked driver, and tells the driver and both fleets.
func (s *Service) saveFleetLink(ctx context.Context, tx *postgres.Tx, driver db.Driver, link db.SetDriverFleetLinkParams) error {
	link.ID = driver.ID
	if err := tx.SetDriverFleetLink(ctx, link); err != nil {
		return fmt.Errorf("set fleet link: %w", err)
	}
	s.publishAfterCommit(tx, api.EventTypeAccountUpdated, api.AccountUpdatedEvent{UserID: driver.UserID}, driver.UserID)
	s.publishAfterCommit(tx, api.EventTypeFleetUpdated, api.FleetUpdatedEvent{DriverID: driver.ID},
		lo.FromPtr(driver.FleetUserID), lo.FromPtr(link.FleetUserID))
	return s.syncOperator(ctx, tx, driver.ID)
}

func (s *Service) notifyAboutLink(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, entryType api.NotificationType, fleetName string) error {
	return s.Notifications.Notify(ctx, tx, notification.Entry{UserID: userID, Type: entryType, SubjectName: fleetName})
}
