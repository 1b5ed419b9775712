package admin_test

import (
	"testing"

	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

var (
	approval  = api.VerificationDecision{Status: api.VerificationStatusVerified}
	rejection = api.VerificationDecision{Status: api.VerificationStatusRejected, Reason: new("The license has expired")}
)

type fixture struct {
	server *apitest.Server
	admin  *apitest.User
}

func newFixture(t *testing.T) fixture {
	server := apitest.NewServer(t)
	return fixture{server: server, admin: server.CreateUser(api.RoleAdmin)}
}

func (f fixture) createPendingProvider() *apitest.Provider {
	return f.server.CreateProvider(api.CategoryLab, apitest.WithStatus(api.VerificationStatusPending))
}

func (f fixture) createPendingDriver() *apitest.Driver {
	driver := f.server.CreateDriver(api.VehicleTypeTaxi)
	f.server.ExecSQL(`UPDATE drivers SET status = 'pending' WHERE id = $1`, driver.DriverID)
	return driver
}

func (f fixture) decideProvider(provider *apitest.Provider, decision api.VerificationDecision) *apitest.Response {
	return f.admin.Patch("/admin/providers/"+provider.ProviderID.String()+"/status", decision)
}

func (f fixture) decideDriver(driver *apitest.Driver, decision api.VerificationDecision) *apitest.Response {
	return f.admin.Patch("/admin/drivers/"+driver.DriverID.String()+"/status", decision)
}

func (f fixture) releasePhone(user *apitest.User) *apitest.Response {
	return f.admin.Post("/admin/users/"+user.UserID.String()+"/phone-release", api.PhoneRelease{Reason: "The SIM has a new owner"})
}

func (f fixture) setReportStatus(report api.Report, status api.ReportStatus) *apitest.Response {
	return f.admin.Patch("/admin/reports/"+report.ID.String()+"/status", api.ReportStatusUpdate{Status: status})
}

func (f fixture) listAuditEntries() []api.AuditEntry {
	return apitest.Decode[api.AuditEntryPage](f.admin.Get("/admin/audit-log")).Items
}

func (f fixture) listAuditActions() []api.AuditAction {
	return lo.Map(f.listAuditEntries(), func(entry api.AuditEntry, _ int) api.AuditAction { return entry.Action })
}

func getProfile(user *apitest.User) api.User {
	return apitest.Decode[api.User](user.Get("/me"))
}
