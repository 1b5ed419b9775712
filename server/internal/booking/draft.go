package booking

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	openapitypes "github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/postgres"
	"wanza.et/server/internal/provider"
	"wanza.et/server/internal/textinput"
	"wanza.et/server/internal/upload"
)

// draft is a booking before its insert.
type draft struct {
	db.Booking
	Input api.BookingInput
	// Provider is verified and locked. It is nil for an ambulance request to any operator.
	Provider *db.LockBookableProviderRow
	// Lines are an order's priced lines.
	Lines []api.OrderLine
	// IsInstantlyConfirmed accepts the booking without the provider's answer.
	IsInstantlyConfirmed bool
}

func newDraft(id, clientID uuid.UUID, input api.BookingInput, now time.Time) *draft {
	return &draft{Input: input, Booking: db.Booking{
		ID:              id,
		ClientID:        clientID,
		ProviderID:      input.ProviderID,
		IsProviderFixed: input.ProviderID != nil,
		Kind:            input.Kind,
		Notes:           textinput.TrimOrEmpty(input.Notes),
		CreatedAt:       now,
		ExpiresAt:       new(now.Add(requestTimeout)),
	}}
}

// resolveReferences checks the records that the input names, and takes their snapshots.
func (d *draft) resolveReferences(ctx context.Context, q *db.Queries, clientName string) (err error) {
	if err := d.resolveProvider(ctx, q); err != nil {
		return err
	}
	if err := d.resolvePatient(ctx, q, clientName); err != nil {
		return err
	}
	isAtClientAddress := d.Fulfilment == api.FulfilmentHome || d.Fulfilment == api.FulfilmentDelivery
	// An ambulance request has a pickup instead of an address.
	if isAtClientAddress && d.Kind != api.BookingKindAmbulance {
		d.AddressID = d.Input.AddressID
		if d.Address, err = resolveAddress(ctx, q, d.ClientID, d.Input); err != nil {
			return err
		}
	}
	d.AttachmentIds, err = resolveAttachments(ctx, q, d.ClientID, lo.FromPtr(d.Input.AttachmentUrls))
	return err
}

func (d *draft) resolveProvider(ctx context.Context, q *db.Queries) error {
	if d.ProviderID == nil {
		if d.Kind != api.BookingKindAmbulance {
			return apperror.Required("providerId")
		}
		d.Fulfilment = api.FulfilmentHome
		return nil
	}
	row, err := q.LockBookableProvider(ctx, *d.ProviderID)
	if err != nil {
		return postgres.MapNotFound(err, "provider")
	}
	if row.OwnerUserID == d.ClientID {
		return apperror.Forbidden("own_provider", "a provider cannot book with itself")
	}
	if kind, _ := provider.GetBookingKind(row.Category); kind != d.Kind {
		return apperror.Invalid("kind_not_offered", "kind", "category %s does not offer kind %s", row.Category, d.Kind)
	}
	d.Provider = &row
	d.Fulfilment, err = selectFulfilment(d.Input.Fulfilment, provider.ListFulfilments(row.Category, row.HomeService))
	return err
}

// selectFulfilment returns requested, which may be nil when the provider offers only one fulfilment.
func selectFulfilment(requested *api.Fulfilment, offered []api.Fulfilment) (api.Fulfilment, error) {
	switch {
	case requested == nil && len(offered) == 1:
		return offered[0], nil
	case requested == nil:
		return "", apperror.Required("fulfilment")
	case !slices.Contains(offered, *requested):
		return "", apperror.Invalid("fulfilment_not_offered", "fulfilment", "fulfilment must be one of %v, got %s", offered, *requested)
	default:
		return *requested, nil
	}
}

func (d *draft) resolvePatient(ctx context.Context, q *db.Queries, clientName string) error {
	d.PatientID = d.Input.PatientID
	if d.PatientID == nil {
		d.Patient = &api.Patient{Name: clientName}
		return nil
	}
	member, err := q.GetBookingPatient(ctx, db.GetBookingPatientParams{ID: *d.PatientID, UserID: d.ClientID})
	if err != nil {
		return postgres.MapNotFound(err, "patient")
	}
	d.Patient = &api.Patient{Name: member.Name, BirthDate: &openapitypes.Date{Time: member.BirthDate}, Sex: &member.Sex}
	return nil
}

// resolveAddress returns the client's saved address input.AddressID, or else input.Address.
func resolveAddress(ctx context.Context, q *db.Queries, clientID uuid.UUID, input api.BookingInput) (*api.Place, error) {
	if input.AddressID == nil {
		if input.Address == nil {
			return nil, apperror.Required("address")
		}
		return input.Address, nil
	}
	saved, err := q.GetBookingAddress(ctx, db.GetBookingAddressParams{ID: *input.AddressID, UserID: clientID})
	if err != nil {
		return nil, postgres.MapNotFound(err, "address")
	}
	return &api.Place{
		Lat: saved.Lat, Lng: saved.Lng, Text: saved.Text,
		Area: lo.EmptyableToPtr(saved.Area), IsApproximate: lo.EmptyableToPtr(saved.IsApproximate),
	}, nil
}

func resolveAttachments(ctx context.Context, q *db.Queries, clientID uuid.UUID, urls []string) ([]uuid.UUID, error) {
	return upload.ResolveURLs(ctx, q, clientID, "attachmentUrls", urls, api.UploadPurposePrescription, api.UploadPurposeAttachment)
}
