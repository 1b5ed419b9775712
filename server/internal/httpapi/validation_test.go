package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestValidation_NamesTheFieldAndItsLimit(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(api.RoleClient)

	response := user.Patch("/me", api.UserUpdate{FullName: new(strings.Repeat("a", 101))})

	body := response.RequireError(http.StatusBadRequest, "invalid_request")
	assert.Equal(t, "fullName: maximum string length is 100", body.Message)
}

func TestValidation_RefusesNULInJSON(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).CreateUser(api.RoleClient)

	user.Patch("/me", api.UserUpdate{FullName: new("a\x00")}).RequireError(http.StatusBadRequest, "invalid_request")
}
