package sample

import (
	"context"
	_ "embed"
	"encoding/json"
	"fmt"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
)

var (
	//go:embed providers.json
	providersJSON []byte
	//go:embed catalogs.json
	catalogsJSON []byte

	approval = api.VerificationDecision{Status: api.VerificationStatusVerified}
)

type providerDefinition struct {
	api.ProviderInput
	IsPending bool
}

// verifiedProvider is what later steps need to book a provider and to answer as it.
type verifiedProvider struct {
	owner    auth.Principal
	category api.Category
	items    []api.CatalogItem
}

func (s *seeder) createProviders(ctx context.Context) []verifiedProvider {
	var definitions []providerDefinition
	var catalogs map[api.Category][]api.CatalogItemInput
	lo.Must0(json.Unmarshal(providersJSON, &definitions))
	lo.Must0(json.Unmarshal(catalogsJSON, &catalogs))

	var providers []verifiedProvider
	for index, definition := range definitions {
		owner := s.createUser(ctx, api.RoleProvider, index, definition.Name)
		definition.Phone = formatPhone(api.RoleProvider, index)
		definition.LicenseNo = fmt.Sprintf("LIC-%d", 20401+index)
		definition.LicensePhotoURL = s.uploadLicense(ctx, owner.UserID)
		owner.ProviderID = lo.Must(s.Providers.SaveProvider(ctx, owner.UserID, definition.ProviderInput)).ID
		if definition.IsPending {
			continue
		}
		lo.Must(s.Admin.SetProviderStatus(ctx, s.adminID, owner.ProviderID, approval))
		owner.IsVerified = true
		s.createSchedules(ctx, owner, definition.Category)
		competitorCount := lo.CountBy(providers, func(other verifiedProvider) bool { return other.category == definition.Category })
		items := s.createCatalog(ctx, owner, catalogs[definition.Category], 100-8*int64(competitorCount))
		providers = append(providers, verifiedProvider{owner: owner, category: definition.Category, items: items})
	}
	return providers
}

func (s *seeder) createCatalog(ctx context.Context, owner auth.Principal, inputs []api.CatalogItemInput, pricePercent int64) []api.CatalogItem {
	return lo.Map(inputs, func(input api.CatalogItemInput, _ int) api.CatalogItem {
		input.Price = input.Price.Mul(decimal.New(pricePercent, -2)).Round(1)
		return lo.Must(s.Catalog.CreateItem(ctx, owner, input, nil))
	})
}

func (s *seeder) createSchedules(ctx context.Context, owner auth.Principal, category api.Category) {
	officeHours := append(repeatDaily("08:30", "12:30"), repeatDaily("14:00", "19:00")...)
	hours := officeHours
	if category == api.CategoryPharmacy || category == api.CategoryAmbulance || category == api.CategoryHospital {
		hours = repeatDaily("00:00", "00:00")
	}
	lo.Must(s.Schedules.SaveHours(ctx, owner, api.HoursInput{Hours: hours}))
	if category == api.CategoryHospital {
		department := lo.Must(s.Schedules.Create(ctx, owner, api.ScheduleInput{Name: "Maternity", InstantConfirmation: new(true)}, nil))
		lo.Must(s.Schedules.SaveHours(ctx, owner, api.HoursInput{ScheduleID: &department.ID, Hours: officeHours}))
	}
}

func repeatDaily(opens, closes string) []api.OpeningHours {
	return lo.Times(7, func(weekday int) api.OpeningHours {
		return api.OpeningHours{Weekday: weekday, Opens: opens, Closes: closes, SlotMinutes: 30}
	})
}

func findProvider(providers []verifiedProvider, category api.Category) verifiedProvider {
	return lo.Must(lo.Find(providers, func(candidate verifiedProvider) bool { return candidate.category == category }))
}
