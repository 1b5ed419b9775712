package catalog_test

import (
	"net/http"
	"testing"
)

func TestImport_IsRateLimited(t *testing.T) {
	t.Parallel()
	const content = "Name,Price,Stock\nAmoxil,120,5\n"
	_, pharmacy := createPharmacy(t)
	for range 60 {
		importFile(pharmacy, content, nil)
	}

	response := pharmacy.PostFile("/me/provider/catalog/import", "stock.csv", []byte(content), nil)

	response.RequireError(http.StatusTooManyRequests, "rate_limited")
}
