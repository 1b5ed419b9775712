package admin

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
)

// maxFareSetting keeps the fare of any distance within numeric(12, 2).
var maxFareSetting = decimal.NewFromInt(100_000)

// GetFareSettings returns the values that price new rides.
func (s *Service) GetFareSettings(ctx context.Context) (api.FareSettings, error) {
	row, err := s.DB.GetFareSettings(ctx)
	return api.FareSettings(row), err
}

// SaveFareSettings sets the values that price new rides. A fare that is already fixed does not change.
func (s *Service) SaveFareSettings(ctx context.Context, adminID uuid.UUID, settings api.FareSettings) (api.FareSettings, error) {
	if decimal.Max(settings.BaseFare, settings.PerKmRate).GreaterThan(maxFareSetting) {
		return api.FareSettings{}, apperror.New(apperror.KindInvalid, "fare_too_high",
			"baseFare and perKmRate must be at most %s", maxFareSetting).WithDetail("limit", maxFareSetting)
	}
	return settings, s.DB.RunInTx(ctx, func(tx *postgres.Tx) error {
		changedCount, err := tx.AdminSaveFareSettings(ctx, db.AdminSaveFareSettingsParams(settings))
		if err != nil || changedCount == 0 {
			return err
		}
		return s.writeAuditEntry(ctx, tx, auditEntry{
			Action: api.AuditActionFareChanged, AdminID: adminID, BaseFare: &settings.BaseFare, PerKmRate: &settings.PerKmRate,
		})
	})
}
