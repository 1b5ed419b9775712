package admin_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func (f fixture) listReports(status api.ReportStatus) []api.AdminReport {
	return apitest.Decode[api.AdminReportPage](f.admin.Get("/admin/reports?status=" + string(status))).Items
}

func TestListReports_IncludesBothAccounts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, provider := f.server.CreateUser(api.RoleClient), f.server.CreateProvider(api.CategoryLab)
	client.ReportProvider(provider, "No receipt")

	reports := f.listReports(api.ReportStatusOpen)

	require.Len(t, reports, 1)
	assert.Equal(t, client.UserID, reports[0].Reporter.ID)
	assert.Equal(t, provider.UserID, reports[0].Subject.ID)
}

func TestSetReportStatus_MovesAReportToTheClosedList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	report := f.server.CreateUser(api.RoleClient).ReportProvider(f.server.CreateProvider(api.CategoryLab), "No receipt")

	f.setReportStatus(report, api.ReportStatusClosed).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listReports(api.ReportStatusOpen))
	assert.Len(t, f.listReports(api.ReportStatusClosed), 1)
}
