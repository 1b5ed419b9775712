package account

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/idempotency"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/textinput"
)

// ListAddresses returns all of userID's saved addresses, in the order in which they were added.
func (s *Service) ListAddresses(ctx context.Context, userID uuid.UUID) (api.AddressPage, error) {
	rows, err := s.DB.ListAddresses(ctx, userID)
	return api.AddressPage{Items: lo.Map(rows, func(row db.Address, _ int) api.Address { return toAPIAddress(row) })}, err
}

// CreateAddress saves an address for userID.
func (s *Service) CreateAddress(ctx context.Context, userID uuid.UUID, input api.AddressInput, idempotencyKey *string) (api.Address, error) {
	if err := trimAddress(&input.Label, &input.Text, input.Area); err != nil {
		return api.Address{}, err
	}
	return postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) (api.Address, error) {
		row, err := tx.InsertAddress(ctx, db.InsertAddressParams{
			ID: idempotency.DeriveID(userID, idempotencyKey), UserID: userID,
			Label: input.Label, Text: input.Text, Lat: input.Lat, Lng: input.Lng,
			Area: lo.FromPtr(input.Area), IsApproximate: lo.FromPtr(input.IsApproximate), CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return api.Address{}, err
		}
		return toAPIAddress(row), checkRecordLimit(ctx, tx, userID, tx.CountAddresses)
	})
}

// UpdateAddress changes the fields that input has. Another user's address is not found.
func (s *Service) UpdateAddress(ctx context.Context, userID, addressID uuid.UUID, input api.AddressUpdate) (api.Address, error) {
	if err := trimAddress(input.Label, input.Text, input.Area); err != nil {
		return api.Address{}, err
	}
	row, err := s.DB.UpdateAddress(ctx, db.UpdateAddressParams{
		ID: addressID, UserID: userID, Label: input.Label, Text: input.Text,
		Lat: input.Lat, Lng: input.Lng, Area: input.Area, IsApproximate: input.IsApproximate,
	})
	return toAPIAddress(row), postgres.MapNotFound(err, "address")
}

// DeleteAddress deletes one of userID's addresses. Bookings keep their snapshot of it.
func (s *Service) DeleteAddress(ctx context.Context, userID, addressID uuid.UUID) error {
	_, err := s.DB.DeleteAddress(ctx, db.DeleteAddressParams{ID: addressID, UserID: userID})
	return postgres.MapNotFound(err, "address")
}

func trimAddress(label, text, area *string) error {
	textinput.Trim(area)
	return cmp.Or(textinput.TrimRequired("label", label), textinput.TrimRequired("text", text))
}

func toAPIAddress(row db.Address) api.Address {
	return api.Address{
		ID: row.ID, UserID: row.UserID, Label: row.Label, Text: row.Text,
		Lat: row.Lat, Lng: row.Lng, Area: row.Area, IsApproximate: row.IsApproximate,
	}
}
