package stocksheet_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
)

func planPrescriptionCell(t *testing.T, header, cell string) api.ImportRow {
	t.Helper()
	return planImport(t, fmt.Sprintf("Name,Price,Qty,%s\nZinc,1,1,%s", header, cell)).Result.Rows[0]
}

func TestPlanImport_ReadsPrescriptionCellAsAnswerToHeader(t *testing.T) {
	t.Parallel()
	tests := []struct {
		header, cell string
		expected     bool
	}{
		{"Prescription", "No", false},
		{"Prescription", "አዎ", true},
		{"Prescription", "lakki", false},
		{"Prescription", "", true},
		{"Prescription", "-", true},
		{"Rx (yes/no)", "No.", false},
		{"Rx status", "Over-the-counter", false},
		{"Rx/OTC", "OTC", false},
		{"OTC", "Yes", false},
		{"OTC", "No", true},
		{"OTC", "Rx", true},
		{"Non-prescription", "No", true},
		{"Sold without prescription", "No", true},
		{"ያለ ሐኪም ማዘዣ", "አይ", true},
		{"Ajaja malee", "lakki", true},
		{"Rx count", "0", true},
	}
	for _, test := range tests {
		t.Run(test.cell+" under "+test.header, func(t *testing.T) {
			t.Parallel()

			assert.Equal(t, &test.expected, planPrescriptionCell(t, test.header, test.cell).PrescriptionOnly)
		})
	}
}

func TestPlanImport_RejectsAmbiguousPrescriptionCell(t *testing.T) {
	t.Parallel()
	for header, cell := range map[string]string{"Rx": "X", "Rx/OTC": "No"} {
		assert.Equal(t, new(api.ImportRejectionPrescriptionInvalid), planPrescriptionCell(t, header, cell).Rejection, header)
	}
}

func TestPlanImport_ListsEveryRowThatClearsPrescriptionOnly(t *testing.T) {
	t.Parallel()
	catalog := lo.Times(150, func(index int) api.CatalogItem { return buildAspirin(fmt.Sprint(index + 1)) })
	lines := lo.Map(catalog, func(item api.CatalogItem, _ int) string { return item.Name + "," + item.PackSize + ",No" })

	plan := planImport(t, "Name,Pack size,Rx\n"+strings.Join(lines, "\n"), catalog...)

	assert.Equal(t, map[string]int{"changed": 150}, lo.CountValues(listOutcomes(plan)))
}
