package provider

import (
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/upload"
)

// ToAPIProvider returns row as its owner and admins see it, license included.
func ToAPIProvider(row db.Provider) api.Provider {
	return api.Provider{
		ID: row.ID, OwnerUserID: row.OwnerUserID, Category: row.Category, Name: row.Name,
		LicenseNo: row.LicenseNo, LicensePhotoURL: lo.FromPtr(upload.FormatOptionalURL(row.LicenseUploadID)),
		Lat: row.Lat, Lng: row.Lng, City: row.City, AddressText: row.AddressText, Phone: row.Phone,
		HomeService: row.HomeService, Description: row.Description, Specialties: ToAPISpecialties(row.Specialties),
		PhotoURL: upload.FormatOptionalURL(row.PhotoUploadID), Status: row.Status, StatusReason: row.StatusReason,
		RatingAvg: row.RatingAvg, RatingCount: row.RatingCount, SubmittedAt: row.SubmittedAt,
	}
}

// ToAPISpecialties converts the specialties column of providers.
func ToAPISpecialties(values []string) []api.Specialty {
	return lo.Map(values, func(value string, _ int) api.Specialty { return api.Specialty(value) })
}
