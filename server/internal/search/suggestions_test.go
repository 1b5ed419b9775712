package search_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/internal/apitest"
)

func TestSearchDrugs_SuggestsInsteadOfCorrecting(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPharmacyWithDrugs(server, "Prednisolone 5mg tablet", "Frusemide 40mg", "Paracetamol 500mg",
		"Amoxicillin 250mg", "Amoxicillin 500mg", "Cloxacillin 500mg")

	for text, expected := range map[string][]string{
		"prednisone":       {"Prednisolone"},
		"furosemide 40 mg": {"Frusemide"},
		"amoxacillin":      {"Amoxicillin", "Cloxacillin"},
		"ፓራሲታሞል":           {"Paracetamol"},
	} {
		page := searchDrugs(server, formatTextQuery(text))
		assert.Empty(t, page.Items, text)
		assert.ElementsMatch(t, expected, page.Suggestions, text)
	}
}

func TestSearchDrugs_SuggestsNoLongNameForAShortWordLikeItsStart(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPharmacyWithDrugs(server, "Panadol", "Tanderil")

	assert.Empty(t, searchDrugs(server, formatTextQuery("Tana Oxygen")).Suggestions)
}

func TestSearchDrugs_SuggestsAtMostFiveNames(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPharmacyWithDrugs(server, "Vitamin A", "Vitamin B12", "Vitamin C", "Vitamin D", "Vitamin E", "Vitamin K")

	assert.Len(t, searchDrugs(server, "q=vitamen").Suggestions, 5)
}

func TestSearchDrugs_SuggestsNoOtherDrugForASoldOutOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPharmacyWithDrugs(server, "Prednisone", "Prednisolone")
	server.ExecSQL("UPDATE catalog_items SET stock = 0 WHERE name = 'Prednisone'")

	assert.Empty(t, searchDrugs(server, "q=prednisone").Suggestions)
}

func TestSearchDrugs_SuggestsNothingFromAnUnverifiedSeller(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	createPharmacyWithDrugs(server, "Prednisolone")
	server.ExecSQL("UPDATE providers SET status = 'pending'")

	assert.Empty(t, searchDrugs(server, "q=prednisone").Suggestions)
}
