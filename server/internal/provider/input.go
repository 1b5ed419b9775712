package provider

import (
	"cmp"
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/phone"
	"wanza.et/server/internal/textinput"
	"wanza.et/server/internal/upload"
)

func normalizeInput(input api.ProviderInput) (api.ProviderInput, error) {
	var phoneErr error
	input.Phone, phoneErr = phone.Normalize("phone", input.Phone)
	// Home care is only given at home, so the home service filter must find it.
	input.HomeService = input.HomeService || input.Category == api.CategoryHomecare
	textinput.Trim(input.Description)
	err := cmp.Or(
		textinput.TrimRequired("name", &input.Name),
		textinput.TrimRequired("licenseNo", &input.LicenseNo),
		textinput.TrimRequired("city", &input.City),
		textinput.TrimRequired("addressText", &input.AddressText),
		phoneErr,
	)
	return input, err
}

// mergeInput returns the profile columns of current after input. An omitted optional field keeps its value.
func mergeInput(ctx context.Context, q *db.Queries, current db.Provider, input api.ProviderInput) (db.UpdateProviderProfileParams, error) {
	profile := db.UpdateProviderProfileParams{
		ID: current.ID, Category: input.Category, Name: input.Name, LicenseNo: input.LicenseNo,
		Lat: input.Lat, Lng: input.Lng, City: input.City, AddressText: input.AddressText,
		Phone: input.Phone, HomeService: input.HomeService,
		Description:   lo.FromPtrOr(input.Description, current.Description),
		Specialties:   current.Specialties,
		PhotoUploadID: current.PhotoUploadID,
	}
	if input.Specialties != nil {
		profile.Specialties = lo.UniqMap(*input.Specialties, func(specialty api.Specialty, _ int) string { return string(specialty) })
	}
	var err error
	profile.LicenseUploadID, err = resolveUploadID(ctx, q, current.OwnerUserID, "licensePhotoUrl", input.LicensePhotoURL, api.UploadPurposeLicense)
	if err != nil || input.PhotoURL == nil {
		return profile, err
	}
	profile.PhotoUploadID, err = resolveUploadID(ctx, q, current.OwnerUserID, "photoUrl", *input.PhotoURL, api.UploadPurposeProfile)
	return profile, err
}

// resolveUploadID returns the id of the owner's upload at url, or nil for an empty url.
func resolveUploadID(ctx context.Context, q *db.Queries, ownerUserID uuid.UUID, field, url string, purpose api.UploadPurpose) (*uuid.UUID, error) {
	ids, err := upload.ResolveURLs(ctx, q, ownerUserID, field, lo.Compact([]string{url}), purpose)
	return lo.EmptyableToPtr(lo.FirstOrEmpty(ids)), err
}
