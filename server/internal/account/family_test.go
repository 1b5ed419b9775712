package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const familyPath = "/me/family-members"

func buildFamilyMemberInput(birthDate string) map[string]string {
	return map[string]string{"name": "Naol", "birthDate": birthDate, "sex": "male"}
}

func listFamilyMembers(user *apitest.User) []api.FamilyMember {
	return apitest.Decode[api.FamilyMemberPage](user.Get(familyPath)).Items
}

func TestCreateFamilyMember_KeepsTheBirthDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	user.Post(familyPath, buildFamilyMemberInput("2022-02-01")).RequireStatus(http.StatusCreated)

	assert.Equal(t, "2022-02-01", listFamilyMembers(user)[0].BirthDate.String())
}

func TestCreateFamilyMember_RejectsAFutureBirthDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	user.Post(familyPath, buildFamilyMemberInput("2027-01-12")).RequireError(http.StatusBadRequest, "invalid_birth_date")
}

func TestCreateFamilyMember_AcceptsTodayInAddisAbabaBeforeItStartsInUTC(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	f.Clock.Advance(17 * time.Hour) // 12 January at 01:00 in Addis Ababa.

	user.Post(familyPath, buildFamilyMemberInput("2027-01-12")).RequireStatus(http.StatusCreated)
}

func TestCreateFamilyMember_RetryReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	user.Client = user.WithHeader("Idempotency-Key", "first-request")

	first, retried := user.CreateFamilyMember(), user.CreateFamilyMember()

	assert.Equal(t, first, retried)
}

func TestCreateFamilyMember_RejectsThe101st(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	for range 100 {
		user.CreateFamilyMember()
	}

	user.Post(familyPath, buildFamilyMemberInput("2022-02-01")).RequireError(http.StatusConflict, "record_limit_reached")
}

func TestUpdateFamilyMember_KeepsOmittedFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	expectedMember := user.CreateFamilyMember()
	expectedMember.Name = "Naol Abdi"

	user.Patch(familyPath+"/"+expectedMember.ID.String(), api.FamilyMemberUpdate{Name: new("Naol Abdi")})

	assert.Equal(t, []api.FamilyMember{expectedMember}, listFamilyMembers(user))
}

func TestUpdateFamilyMember_TrimsTheName(t *testing.T) {
	t.Parallel()
	user := newFixture(t).CreateUser(api.RoleClient)
	path := familyPath + "/" + user.CreateFamilyMember().ID.String()

	user.Patch(path, api.FamilyMemberUpdate{Name: new(" Naol Abdi ")})

	assert.Equal(t, "Naol Abdi", listFamilyMembers(user)[0].Name)
}

func TestUpdateFamilyMember_RejectsAFutureBirthDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	path := familyPath + "/" + user.CreateFamilyMember().ID.String()

	user.Patch(path, buildFamilyMemberInput("2030-01-01")).RequireError(http.StatusBadRequest, "invalid_birth_date")
}

func TestDeleteFamilyMember_RemovesItFromTheList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)

	user.Delete(familyPath + "/" + user.CreateFamilyMember().ID.String()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, listFamilyMembers(user))
}

func TestFamilyMember_IsHiddenFromAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	user := f.CreateUser(api.RoleClient)
	path := familyPath + "/" + user.CreateFamilyMember().ID.String()
	otherUser := f.CreateUser(api.RoleClient)

	assert.Empty(t, listFamilyMembers(otherUser))
	otherUser.Patch(path, api.FamilyMemberUpdate{}).RequireStatus(http.StatusNotFound)
	otherUser.Delete(path).RequireStatus(http.StatusNotFound)
}
