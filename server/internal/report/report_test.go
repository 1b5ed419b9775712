package report_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

type fixture struct {
	server   *apitest.Server
	client   *apitest.User
	provider *apitest.Provider
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	provider := server.CreateProvider(api.CategoryPharmacy, apitest.WithName("Abay Pharmacy"))
	return fixture{server: server, client: server.CreateUser(api.RoleClient), provider: provider}
}

// createReport returns the path of a new report.
func (f fixture) createReport() string {
	return "/reports/" + f.client.ReportProvider(f.provider, "No receipt").ID.String()
}

func listReports(user *apitest.User) []api.Report {
	return apitest.Decode[api.ReportPage](user.Get("/me/reports")).Items
}

func TestCreateReport_NamesAProviderByItsBusiness(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "Abay Pharmacy", f.client.ReportProvider(f.provider, "No receipt").SubjectName)
}

func TestCreateReport_NamesADriver(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	driver := f.server.CreateDriver(api.VehicleTypeTaxi)

	created := apitest.Decode[api.Report](f.client.Post("/reports", api.ReportInput{DriverID: &driver.DriverID, Reason: "Speeding"}))

	assert.Equal(t, driver.FullName, created.SubjectName)
}

func TestCreateReport_NotifiesTheAdminsOnceDespiteARetry(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	admin := f.server.CreateUser(api.RoleAdmin)
	client := f.client.WithHeader("Idempotency-Key", "first-attempt")

	client.ReportProvider(f.provider, "No receipt")
	client.ReportProvider(f.provider, "No receipt")

	inbox := admin.GetInbox().Items
	require.Len(t, inbox, 1)
	assert.Equal(t, api.NotificationTypeReportSubmitted, inbox[0].Type)
}

func TestCreateReport_RefusesIncompleteInput(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, input := range []api.ReportInput{
		{Reason: "No subject"},
		{ProviderID: &f.provider.ProviderID, DriverID: new(uuid.New()), Reason: "Two subjects"},
		{ProviderID: &f.provider.ProviderID, Reason: " \n"},
	} {
		f.client.Post("/reports", input).RequireError(http.StatusBadRequest, "required")
	}
}

func TestCreateReport_RefusesAnUnknownSubject(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.client.Post("/reports", api.ReportInput{DriverID: new(uuid.New()), Reason: "Speeding"}).RequireError(http.StatusNotFound, "not_found")
}

func TestCreateReport_RefusesTheCallersOwnProvider(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.provider.Post("/reports", api.ReportInput{ProviderID: &f.provider.ProviderID, Reason: "No receipt"})

	response.RequireError(http.StatusConflict, "self_report")
}

func TestCreateReport_LimitsOpenReportsTo20(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 20 {
		f.createReport()
	}

	response := f.client.Post("/reports", api.ReportInput{ProviderID: &f.provider.ProviderID, Reason: "No receipt"})

	response.RequireError(http.StatusConflict, "too_many_reports")
}

func TestCreateReport_LimitHoldsForConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	var requests sync.WaitGroup
	for range 40 {
		requests.Go(func() {
			f.client.Post("/reports", api.ReportInput{ProviderID: &f.provider.ProviderID, Reason: "No receipt"})
		})
	}
	requests.Wait()

	assert.Len(t, apitest.Decode[api.ReportPage](f.client.Get("/me/reports?limit=100")).Items, 20)
}

func TestUpdateReport_ChangesTheReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.client.Patch(f.createReport(), api.ReportUpdate{Reason: " Expired drug "}).RequireStatus(http.StatusOK)

	assert.Equal(t, "Expired drug", listReports(f.client)[0].Reason)
}

func TestUpdateReport_ReopensAClosedReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createReport()
	admin := f.server.CreateUser(api.RoleAdmin)
	admin.Patch("/admin"+path+"/status", api.ReportStatusUpdate{Status: api.ReportStatusClosed}).RequireStatus(http.StatusOK)

	updated := apitest.Decode[api.Report](f.client.Patch(path, api.ReportUpdate{Reason: "It happened again"}))

	assert.Equal(t, api.ReportStatusOpen, updated.Status)
}

func TestUpdateReport_NotifiesTheAdminsOfAReopenedReport(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createReport()
	admin := f.server.CreateUser(api.RoleAdmin)
	admin.Patch("/admin"+path+"/status", api.ReportStatusUpdate{Status: api.ReportStatusClosed}).RequireStatus(http.StatusOK)

	f.client.Patch(path, api.ReportUpdate{Reason: "It happened again"}).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, admin.GetInbox().UnreadCount)
}

func TestDeleteReport_RemovesIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.client.Delete(f.createReport()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listReports(f.client))
}

func TestReportRoutes_HideAReportFromItsSubject(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.createReport()

	assert.Empty(t, listReports(f.provider.User))
	f.provider.Patch(path, api.ReportUpdate{Reason: "All fine"}).RequireError(http.StatusNotFound, "not_found")
	f.provider.Delete(path).RequireError(http.StatusNotFound, "not_found")
}
