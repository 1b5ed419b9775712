package stocksheet_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/catalog/stocksheet"
)

var newDrug = api.CatalogItem{Kind: api.ItemKindDrug, PrescriptionOnly: true}

func planImport(t *testing.T, content string, catalog ...api.CatalogItem) stocksheet.Plan {
	t.Helper()
	sheet, err := stocksheet.Read([]byte(content))
	require.NoError(t, err)
	plan, err := sheet.PlanImport(sheet.ProposeMapping(), catalog, newDrug)
	require.NoError(t, err)
	return plan
}

// describeItems returns "name|price|stock" for each item to save.
func describeItems(plan stocksheet.Plan) []string {
	return lo.Map(plan.Items, func(item api.CatalogItem, _ int) string {
		return fmt.Sprintf("%s|%s|%d", item.Name, item.Price, lo.FromPtr(item.Stock))
	})
}

// listOutcomes returns each row's cause of rejection, or else its status.
func listOutcomes(plan stocksheet.Plan) []string {
	return lo.Map(plan.Result.Rows, func(row api.ImportRow, _ int) string {
		return lo.CoalesceOrEmpty(string(lo.FromPtr(row.Rejection)), string(row.Status))
	})
}

func buildAspirin(packSize string) api.CatalogItem {
	return api.CatalogItem{
		ID: uuid.New(), Name: "Aspirin 100 mg", GenericName: "Acetylsalicylic acid", PackSize: packSize, Unit: "box",
		Price: decimal.NewFromInt(30), Stock: new(5), PrescriptionOnly: true,
	}
}

func TestPlanImport_Outcomes(t *testing.T) {
	t.Parallel()
	const header = "Name,Pack size,Price,Qty,Rx\n"
	tests := map[string]struct {
		content          string
		catalogPackSizes []string
		expectedOutcomes []string
	}{
		"blank name":              {header + ",10,30,5,", nil, []string{"name_missing"}},
		"only a strength":         {"Name,Strength,Price,Qty\n,100 mg,30,5", nil, []string{"name_missing"}},
		"long name":               {header + strings.Repeat("a", 301) + ",10,30,5,", nil, []string{"name_too_long"}},
		"long pack size":          {header + "Zinc," + strings.Repeat("a", 51) + ",30,5,", nil, []string{"text_too_long"}},
		"blank price":             {header + "Zinc,10,,5,", nil, []string{"price_missing"}},
		"zero price":              {header + "Zinc,10,0,5,", nil, []string{"price_zero"}},
		"blank stock":             {header + "Zinc,10,30,,", nil, []string{"stock_missing"}},
		"new without stock":       {"Name,Price\nZinc,30", nil, []string{"stock_missing"}},
		"fractional stock":        {header + "Zinc,10,30,2.5,", nil, []string{"stock_invalid"}},
		"negative stock":          {header + "Zinc,10,30,-2,", nil, []string{"stock_invalid"}},
		"ambiguous stock":         {header + "Zinc,10,30,1.000,", nil, []string{"stock_ambiguous"}},
		"unknown prescription":    {header + "Zinc,10,30,5,maybe", nil, []string{"prescription_invalid"}},
		"unquoted comma":          {"Name,Price,Qty\nZinc,1,200.00,5", nil, []string{"extra_cells"}},
		"comma before blank cell": {"Name,Price,Qty,Remark\nIron,5,1,\nZinc,1,200.00,5,", nil, []string{"new", "extra_cells"}},
		"ditto mark for name":     {"Name,Strength,Price,Qty\n>>,100 mg,30,5", nil, []string{"name_missing"}},
		"repeat at same price":    {header + "Zinc,10,30,5,\nZINC,10,30.00,2,", nil, []string{"new", "merged"}},
		"repeat at other price":   {header + "Zinc,10,30,5,\nZinc,10,35,2,", nil, []string{"new", "duplicate"}},
		"repeat with other pack":  {header + "Zinc,,30,5,\nZinc,20,30,2,", nil, []string{"new", "new"}},
		"similar strengths":       {header + "Vitamin B1 25mg,,30,5,\nVitamin B12 5mg,,30,2,", nil, []string{"new", "new"}},
		"other case and spacing":  {header + "ASPIRIN  100MG,10,30,5,", []string{"10"}, []string{"unchanged"}},
		"new price":               {header + "Aspirin 100 mg,10,35,5,", []string{"10"}, []string{"changed"}},
		"batches sum to stock":    {header + "Aspirin 100 mg,10,30,3,\nAspirin 100 mg,10,30,2,", []string{"10"}, []string{"unchanged", "merged"}},
		"other pack than stored":  {header + "Aspirin 100 mg,20,30,5,", []string{"10"}, []string{"new"}},
		"first pack size":         {header + "Aspirin 100 mg,10,30,5,", []string{""}, []string{"changed"}},
		"one of several packs":    {"Name,Qty\nAspirin 100 mg,9", []string{"10", "20"}, []string{"pack_size_missing"}},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			catalog := lo.Map(test.catalogPackSizes, func(packSize string, _ int) api.CatalogItem { return buildAspirin(packSize) })

			assert.Equal(t, test.expectedOutcomes, listOutcomes(planImport(t, test.content, catalog...)))
		})
	}
}

func TestPlanImport_MergeAddsStock(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"Zinc|30|7"}, describeItems(planImport(t, "Name,Price,Qty\nZinc,30,5\nZinc,30,2")))
}

func TestPlanImport_MissingColumnsChangeNothing(t *testing.T) {
	t.Parallel()
	expected := buildAspirin("10")

	plan := planImport(t, "Name,Qty\nAspirin 100 mg,9", expected)

	expected.Stock = new(9)
	assert.Equal(t, []api.CatalogItem{expected}, plan.Items)
}

func TestPlanImport_ReadsPlaceholderAsNoGenericName(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"N/A", "NA", "none", "-", "#REF!"} {
		assert.Empty(t, planImport(t, "Name,Generic name,Price,Qty\nPanadol,"+cell+",30,5").Items[0].GenericName, cell)
	}
}

func TestPlanImport_ListsEveryRejectedRow(t *testing.T) {
	t.Parallel()

	plan := planImport(t, "Name,Price,Qty\n"+strings.Repeat("Zinc,30,\nIron,20,1\n", 150))

	assert.Equal(t, map[string]int{"stock_missing": 150, "new": 1, "merged": 100}, lo.CountValues(listOutcomes(plan)))
}

func TestPlanImport_Prices(t *testing.T) {
	t.Parallel()
	tests := []struct{ delimiter, price, otherPrice, expected string }{
		{",", "1,200.00 Br", "5", "1200"},
		{",", "ETB 1 200", "5", "1200"},
		{",", "45.50 ብር", "5", "45.5"},
		{",", "1,200", "5", "1200"},
		{",", "120.456", "5", "120.46"},
		{",", "1.005", "2.5", "1.01"},
		{",", "1.200", "0.500", "1.2"},
		{";", "12,5", "5", "12.5"},
		{";", "1.200,50", "5", "1200.5"},
		{";", "1.200", "12,5", "1200"},
		{";", "120,456", "12,5", "120.46"},
		{",", "1.200", "2.5", "price_ambiguous"},
		{",", "1,200", "12,5", "price_ambiguous"},
		{",", "1,255", "12,5", "price_ambiguous"},
		{",", "1,2000", "5", "price_ambiguous"},
		{";", "1,234", "5", "price_ambiguous"},
		{",", "-5", "5", "price_invalid"},
		{",", "$5", "5", "price_invalid"},
		{",", "1e9", "5", "price_invalid"},
		{",", "10000000000", "5", "price_invalid"},
	}
	for _, test := range tests {
		t.Run(fmt.Sprintf("%s beside %s", test.price, test.otherPrice), func(t *testing.T) {
			t.Parallel()
			template := strings.ReplaceAll("Name,Price,Qty\nZinc,%q,1\nIron,%q,1", ",", test.delimiter)

			row := planImport(t, fmt.Sprintf(template, test.price, test.otherPrice)).Result.Rows[0]

			assert.Equal(t, test.expected, lo.CoalesceOrEmpty(string(lo.FromPtr(row.Rejection)), lo.FromPtr(row.Price).String()))
		})
	}
}

func TestPlanImport_DetectsDecimalMarkOfEachColumn(t *testing.T) {
	t.Parallel()

	plan := planImport(t, "Name;Price;Qty\nZinc;12,5;40.00\nIron;20,126;3")

	assert.Equal(t, []string{"Zinc|12.5|40", "Iron|20.13|3"}, describeItems(plan))
}
