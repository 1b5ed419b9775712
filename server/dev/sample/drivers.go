package sample

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"wanza.et/server/api"
)

type driverDefinition struct {
	fullName    string
	vehicleType api.VehicleType
	vehicle     string
	isSimulated bool
	isPending   bool
}

var driverDefinitions = []driverDefinition{
	{fullName: "Dawit Girma", vehicleType: api.VehicleTypeTaxi, vehicle: "Blue Toyota Vitz"},
	{fullName: "Tolosa Gudina", vehicleType: api.VehicleTypeAmbulance, vehicle: "White Toyota HiAce"},
	{fullName: "Biruk Mulugeta", vehicleType: api.VehicleTypeTaxi, vehicle: "Yellow Suzuki Dzire", isSimulated: true},
	{fullName: "Sara Negash", vehicleType: api.VehicleTypeAmbulance, vehicle: "White Land Cruiser", isSimulated: true},
	{fullName: "Abdi Kemal", vehicleType: api.VehicleTypeTaxi, vehicle: "Silver Toyota Corolla", isPending: true},
}

func (s *seeder) createDrivers(ctx context.Context, providers []verifiedProvider) {
	for index, definition := range driverDefinitions {
		user := s.createUser(ctx, api.RoleDriver, index, definition.fullName)
		driver := lo.Must(s.Dispatch.SaveDriver(ctx, user.UserID, api.DriverInput{
			Type: definition.vehicleType, VehicleDescription: definition.vehicle, PlateNumber: fmt.Sprintf("AA 3-%d", 41275+index*811),
			LicenseNo: fmt.Sprintf("DL-%d", 7301+index), LicensePhotoURL: s.uploadLicense(ctx, user.UserID),
			City: "Addis Ababa", Lat: 9.015, Lng: 38.77,
		}))
		if definition.isPending {
			continue
		}
		operator := findProvider(providers, api.Category(definition.vehicleType)).owner
		lo.Must(s.Dispatch.RequestFleetLink(ctx, driver.ID, operator.ProviderID))
		lo.Must0(s.Dispatch.ConfirmFleetDriver(ctx, operator.ProviderID, driver.ID))
		lo.Must(s.Admin.SetDriverStatus(ctx, s.adminID, driver.ID, approval))
	}
}
