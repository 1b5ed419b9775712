package provider

import (
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/upload"
)

// ToAPIProvider returns row as its owner and admins see it, license included.
func ToAPIProvider(row db.Provider) api.Provider {
	result := api.Provider{
		ID: row.ID, OwnerUserID: row.OwnerUserID, Category: row.Category, Name: row.Name, LicenseNo: row.LicenseNo,
		Lat: row.Lat, Lng: row.Lng, City: row.City, AddressText: row.AddressText, Phone: row.Phone,
		HomeService: row.HomeService, Description: row.Description,
		Specialties: lo.Map(row.Specialties, func(specialty string, _ int) api.Specialty { return api.Specialty(specialty) }),
		Status:      row.Status, StatusReason: row.StatusReason,
		RatingAvg: row.RatingAvg, RatingCount: row.RatingCount, SubmittedAt: row.SubmittedAt,
	}
	if row.LicenseUploadID != nil {
		result.LicensePhotoURL = upload.FormatURL(*row.LicenseUploadID)
	}
	if row.PhotoUploadID != nil {
		result.PhotoURL = new(upload.FormatURL(*row.PhotoUploadID))
	}
	return result
}
