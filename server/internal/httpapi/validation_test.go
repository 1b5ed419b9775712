package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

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

func TestValidation_RefusesAJSONBodyOver1MB(t *testing.T) {
	t.Parallel()
	caller := apitest.NewServer(t).NewAnonymousClient()

	response := caller.Post("/auth/login", object{"phone": strings.Repeat("9", 1<<20)})

	response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large")
}

func TestValidation_DoesNotReadTheBodyOfAnOperationThatTakesNone(t *testing.T) {
	t.Parallel()
	body := strings.NewReader("unlimited")

	apitest.NewServer(t).CreateUser(api.RoleClient).Send(http.MethodGet, "/me", "application/json", body).RequireStatus(http.StatusOK)

	assert.Equal(t, len("unlimited"), body.Len())
}

type deadlineRecorder struct {
	http.ResponseWriter
	hasExtendedDeadline bool
}

func (r *deadlineRecorder) SetReadDeadline(time.Time) error {
	r.hasExtendedDeadline = true
	return nil
}

func TestValidation_ExtendsTheReadDeadlineOnlyForAnAuthorizedUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	accessToken := server.CreateUser(api.RoleClient).IssueAccessToken()
	extendsDeadline := func(path, accessToken string) bool {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, path, nil)
		request.Header = http.Header{"Authorization": {"Bearer " + accessToken}, "Accept-Encoding": {"gzip"}}
		recorder := &deadlineRecorder{ResponseWriter: httptest.NewRecorder()}
		server.App.Router.ServeHTTP(recorder, request)
		return recorder.hasExtendedDeadline
	}

	assert.True(t, extendsDeadline("/uploads", accessToken))
	assert.False(t, extendsDeadline("/uploads", "invalid"))
	assert.False(t, extendsDeadline("/bookings", accessToken))
}
