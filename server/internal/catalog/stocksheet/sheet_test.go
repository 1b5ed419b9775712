package stocksheet_test

import (
	"archive/zip"
	"bytes"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/catalog/stocksheet"
)

// equivalentFiles all list 7 of "Zinc 20 mg" at ETB 1200.50.
var equivalentFiles = map[string]string{
	"plain":                 "Name,Price,Qty\nZinc 20 mg,1200.5,7\n",
	"title rows":            "BM Pharmacy, Bole\nDrug price list,Stock of January\n\nName,Price,Qty\nZinc 20 mg,1200.5,7",
	"BOM and CRLF":          "\ufeff\"Name\",Price,Qty\r\nZinc 20 mg,1200.5,7\r\n",
	"CR":                    "Name,Price,Qty\rZinc 20 mg,1200.5,7\r",
	"semicolons":            "sep=;\nName;Price;Qty\nZinc 20 mg;1.200,50;7",
	"tabs and blank column": "\tName\tPrice\tQty\n\tZinc 20 mg\t1,200.50 Br\t7",
	"stray white space":     " Name , Price , Qty \n,,\n\"Zinc\u00a0\n20\u200b mg \", \"1,200.50\", 7.00 \n,,",
	"total and page header": "Name,Price,Qty\nZinc 20 mg,1200.5,7\nName,Price,Qty\nTotal,1200.5,7",
	"Amharic":               "ተ.ቁ,የመድኃኒቱ ስም,መለኪያ,የመግዣ ዋጋ,የመሸጫ ዋጋ,ብዛት\n1,Zinc 20 mg,ሳጥን,900,1200.5,7",
	"Afaan Oromo":           "Maqaa qorichaa,Gatii bittaa,Gatii gurgurtaa,Baay’ina\nZinc 20 mg,900,1200.5,7",
	"several prices":        "Item code,Item,Unit cost,Wholesale price,Price,sellingPrice,Total price,Qty\nA1,Zinc 20 mg,900,950,990,1200.5,8403.5,7",
	"several quantities":    "Supplier name,Description,Min stock,Opening stock,Qty sold,Stock on hand,Unit price (ETB)\nEPSS,Zinc 20 mg,2,9,2,7,1200.5",
	"stock movements":       "Item,Qty/box,Opening stock balance,Qty in,Qty issued,Qty available,Price\nZinc 20 mg,100,9,1,3,7,1200.5",
	"amounts beside price":  "Item,Purchasing price,Old selling price,Price ($),Amount (ETB),Retail qty,Birr\nZinc 20 mg,900,990,8,8403.5,7,1200.5",
	"two header rows":       "Name,Price,,Quantity,,\n,Cost,Selling,Received,Issued,Balance\nZinc 20 mg,900,1200.5,9,2,7",
	"row of units":          "Name,Price,Qty\n,Birr,pcs\nZinc 20 mg,1200.5,7",
	"header words in item":  "Name,Price,Qty,,,,\nZinc 20 mg,1200.5 Br,7,Generic,Pack,Rx,In stock",
	"trailing delimiters":   "Name,Price,Qty\nZinc 20 mg,1200.5,7,",
	"placeholders in name":  "Brand,Generic name,Strength,Form,Price,Qty\n-,Zinc,20 mg,N/A,1200.5,7",
	"name in two columns":   "generic_name,strength,price,quantity\nZinc,20 mg,1200.5,7",
	"strength in both":      "name,strength,price,quantity\nZinc 20 mg,20MG,1200.5,7",
}

// buildArchive returns a ZIP file whose one entry declares unzippedBytes.
func buildArchive(unzippedBytes uint64) string {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	lo.Must(archive.CreateRaw(&zip.FileHeader{Name: "content.xml", UncompressedSize64: unzippedBytes}))
	lo.Must0(archive.Close())
	return content.String()
}

func TestRead_GivesSameItemForEquivalentFiles(t *testing.T) {
	t.Parallel()
	for name, content := range equivalentFiles {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			plan := planImport(t, content)

			assert.Equal(t, []string{"Zinc 20 mg|1200.5|7"}, describeItems(plan))
			assert.Zero(t, plan.Result.RejectedCount)
		})
	}
}

func TestRead_NamesCauseOfUnreadableFile(t *testing.T) {
	t.Parallel()
	tests := map[string]struct{ content, expectedCode string }{
		"XLS":            {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00", "import_format"},
		"PDF":            {"%PDF-1.7\n", "import_format"},
		"HTML":           {"<html><table>", "import_format"},
		"other ZIP":      {buildArchive(0), "import_format"},
		"truncated ZIP":  {"PK\x03\x04abc", "import_format"},
		"UTF-16":         {"\xff\xfeN\x00a\x00m\x00e\x00", "import_encoding"},
		"Windows-1252":   {"Name,Price\nB12 50 \xb5g,5", "import_encoding"},
		"lost Ethiopic":  {"Name,Price\n?????? 500 mg,5", "import_encoding"},
		"no bytes":       {"", "import_empty"},
		"only a header":  {"Name,Price,Qty\n", "import_empty"},
		"unclosed quote": {"Name,Price,Qty\n\"Zinc,1,1\nIron,1,1", "import_quote"},
		"20,001 rows":    {"Name,Price,Qty\n" + strings.Repeat("Zinc,1,1\n", 20_001), "import_too_many_rows"},
		"101 columns":    {"Name,Price\nZinc" + strings.Repeat(",1", 100), "import_too_many_columns"},
		"1 GB unzipped":  {buildArchive(1 << 30), "import_workbook_too_large"},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := stocksheet.Read([]byte(test.content))

			var actual *apperror.Error
			require.ErrorAs(t, err, &actual)
			assert.Equal(t, test.expectedCode, actual.Code)
		})
	}
}

func TestRead_NumbersRowsAsSpreadsheetDoes(t *testing.T) {
	t.Parallel()

	result := planImport(t, "Stock\n\nName,Price,Qty\n\"Zinc\n20 mg\",1,1\n\nIron,1,").Result

	assert.Equal(t, []int{3, 4, 6}, []int{result.HeaderRowNumber, result.Rows[0].RowNumber, result.Rows[1].RowNumber})
}

func TestRead_KeepsInchMark(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{`Bandage 3" roll|25|4`}, describeItems(planImport(t, "Name,Price,Qty\nBandage 3\" roll,25,4")))
}

func TestRead_KeepsFirstRowOfFileWithoutHeader(t *testing.T) {
	t.Parallel()
	sheet := lo.Must(stocksheet.Read([]byte("Zinc,30,5\nIron,20,1")))

	plan := lo.Must(sheet.PlanImport(api.ColumnMapping{Name: []int{0}, Price: new(1), Stock: new(2)}, nil, newDrug))

	assert.Equal(t, []string{"Zinc|30|5", "Iron|20|1"}, describeItems(plan))
}

// FuzzImport checks that any file gives a coded error or storable items, and that importing it again adds none.
func FuzzImport(f *testing.F) {
	for _, content := range equivalentFiles {
		f.Add(content)
	}
	f.Add("Name,Pack,Price,Qty\nZinc,0,1,1\nZinc,10,1,1\nzinc,10,1,2\nZinc,10,2,untracked")
	f.Add(encodeWorkbook(buildWorkbook(f, "Sheet1", []any{"Name", "Price", "Qty"}, []any{"Zinc", 30, 5})))
	f.Fuzz(func(t *testing.T, content string) {
		if _, err := stocksheet.Read([]byte(content)); err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		items := planImport(t, content).Items
		for _, item := range items {
			require.True(t, item.Name != "" && utf8.ValidString(item.Name) && !strings.Contains(item.Name, "\x00"), "name %q", item.Name)
			require.Regexp(t, `^\d{1,10}(\.\d{1,2})?$`, item.Price.String())
			require.GreaterOrEqual(t, lo.FromPtr(item.Stock), 0)
		}
		require.Equal(t, len(items), planImport(t, content, items...).Result.UnchangedCount)
	})
}
