package admin_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
)

func TestAuditLog_RecordsEveryActionNewestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	client, provider := f.server.CreateUser(api.RoleClient), f.createPendingProvider()
	report := client.ReportProvider(provider, "No receipt")

	f.decideProvider(provider, approval)
	f.decideProvider(f.createPendingProvider(), rejection)
	f.decideDriver(f.createPendingDriver(), approval)
	f.decideDriver(f.createPendingDriver(), rejection)
	f.admin.SetUserStatus(client.UserID, api.UserStatusSuspended, api.UserStatusActive)
	f.releasePhone(client)
	f.setReportStatus(report, api.ReportStatusClosed)
	f.setReportStatus(report, api.ReportStatusOpen)
	f.saveFareSettings("60", "15")

	assert.Equal(t, []api.AuditAction{
		api.AuditActionFareChanged, api.AuditActionReportReopened, api.AuditActionReportClosed, api.AuditActionPhoneReleased,
		api.AuditActionAccountReinstated, api.AuditActionAccountSuspended, api.AuditActionDriverRejected,
		api.AuditActionDriverApproved, api.AuditActionProviderRejected, api.AuditActionProviderApproved,
	}, f.listAuditActions())
}

func TestAuditLog_NamesTheAdminTheSubjectAndTheReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	provider := f.createPendingProvider()

	f.decideProvider(provider, rejection)

	entry := f.listAuditEntries()[0]
	assert.Equal(t, f.admin.FullName, entry.AdminName)
	assert.Equal(t, &provider.Name, entry.SubjectName)
	assert.Equal(t, rejection.Reason, entry.Reason)
}

func TestAuditLog_OmitsARequestThatChangedNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.SetUserStatus(f.server.CreateUser(api.RoleClient).UserID, api.UserStatusSuspended, api.UserStatusSuspended)

	assert.Equal(t, []api.AuditAction{api.AuditActionAccountSuspended}, f.listAuditActions())
}
