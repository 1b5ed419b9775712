package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

var successStatuses = []int{http.StatusOK, http.StatusCreated, http.StatusNoContent}

// nonOwner is a caller that has no part in any sample's records.
type nonOwner struct {
	name   string
	kind   callerSet
	client *apitest.Client
}

func TestAuthorization_HasARuleForEveryOperation(t *testing.T) {
	t.Parallel()
	operationIDs := lo.Map(listOperations(), func(o operation, _ int) string { return o.OperationID })

	assert.ElementsMatch(t, operationIDs, lo.Keys(accessRules))
}

func TestAuthorization_AllowsTheOwner(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, f fixture, target operation) {
		response := target.sendRequest(target.buildSample(f))

		assert.Contains(t, successStatuses, response.Status, "%s: %s", target.OperationID, response.Body)
	})
}

func TestAuthorization_AnswersEveryOtherCallerByItsRule(t *testing.T) {
	t.Parallel()
	forEachOperation(t, func(t *testing.T, f fixture, target operation) {
		request := target.buildSample(f)
		for _, caller := range f.createNonOwners() {
			response := target.sendRequest(request.withCaller(caller.client))

			expected := accessRules[target.OperationID].listExpectedStatuses(caller.kind)
			assert.Contains(t, expected, response.Status, "%s as %s: %s", target.OperationID, caller.name, response.Body)
			if target.hasChangedState(response) {
				request = target.buildSample(f)
			}
		}
	})
}

func (r accessRule) listExpectedStatuses(caller callerSet) []int {
	isAllowed := r.allowedCallers&caller != 0
	switch {
	case !isAllowed && caller == anonymous:
		return []int{http.StatusUnauthorized}
	case !isAllowed:
		return []int{http.StatusForbidden}
	case r.ownership == ownedRecord:
		return []int{http.StatusNotFound}
	case r.ownership == ownedCode:
		return []int{http.StatusBadRequest}
	default:
		return successStatuses
	}
}

func (f fixture) createNonOwners() []nonOwner {
	unverifiedDriver := f.CreateDriver(api.VehicleTypeTaxi)
	f.ExecSQL("UPDATE drivers SET status = 'pending' WHERE id = $1", unverifiedDriver.DriverID)
	unverifiedProvider := f.CreateProvider(api.CategoryPharmacy, apitest.WithStatus(api.VerificationStatusPending))
	return []nonOwner{
		{"anonymous", anonymous, f.NewAnonymousClient()},
		{"client", client, f.callAsClient().caller},
		{"provider", provider, f.callAsPharmacy().caller},
		{"driver", driver, f.callAsDriver().caller},
		{"admin", admin, f.callAsAdmin().caller},
		{"pending provider", pendingProvider, unverifiedProvider.Client},
		{"pending driver", pendingDriver, unverifiedDriver.Client},
		{"suspended client", suspended, f.suspendCaller(f.callAsClient())},
		{"suspended provider", suspended, f.suspendCaller(f.callAsPharmacy())},
		{"suspended driver", suspended, f.suspendCaller(f.callAsDriver())},
		{"suspended admin", suspended, f.suspendCaller(f.callAsAdmin())},
	}
}

func (f fixture) suspendCaller(request sample) *apitest.Client {
	f.ExecSQL("UPDATE users SET status = 'suspended' WHERE id = $1", request.caller.UserID)
	return request.caller
}
