package provider_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/provider"
)

func TestListFulfilments(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		category    api.Category
		homeService bool
		expected    []api.Fulfilment
	}{
		"doctor":                   {api.CategoryDoctor, false, []api.Fulfilment{api.FulfilmentVisit}},
		"doctor with home service": {api.CategoryDoctor, true, []api.Fulfilment{api.FulfilmentVisit, api.FulfilmentHome}},
		"home care":                {api.CategoryHomecare, false, []api.Fulfilment{api.FulfilmentHome}},
		"pharmacy":                 {api.CategoryPharmacy, true, []api.Fulfilment{api.FulfilmentPickup, api.FulfilmentDelivery}},
		"ambulance":                {api.CategoryAmbulance, false, []api.Fulfilment{api.FulfilmentHome}},
		"tourism":                  {api.CategoryTourism, true, []api.Fulfilment{api.FulfilmentVisit}},
		"taxi":                     {api.CategoryTaxi, true, []api.Fulfilment{}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.expected, provider.ListFulfilments(testCase.category, testCase.homeService))
		})
	}
}
