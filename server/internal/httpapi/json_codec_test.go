package httpapi_test

import (
	"encoding/json"
	"path"
	"reflect"
	"strings"
	"testing"
	"time"

	"github.com/oapi-codegen/runtime"
	"github.com/samber/lo"
	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"wanza.et/server/api"
)

func listBodyGenerators() []*rapid.Generator[any] {
	return []*rapid.Generator[any]{
		newBodyGenerator[api.Address](), newBodyGenerator[api.AddressPage](), newBodyGenerator[api.AdminReportPage](),
		newBodyGenerator[api.AdminUser](), newBodyGenerator[api.AdminUserPage](), newBodyGenerator[api.AmbulanceAvailability](),
		newBodyGenerator[api.AuditEntryPage](), newBodyGenerator[api.BlockedTimePage](), newBodyGenerator[api.BlockedTimeResult](),
		newBodyGenerator[api.Booking](), newBodyGenerator[api.BookingPage](), newBodyGenerator[api.BookingPreview](),
		newBodyGenerator[api.CatalogItem](), newBodyGenerator[api.CatalogItemPage](), newBodyGenerator[api.Driver](),
		newBodyGenerator[api.DriverPage](), newBodyGenerator[api.DrugResultPage](), newBodyGenerator[api.FamilyMember](),
		newBodyGenerator[api.FamilyMemberPage](), newBodyGenerator[api.FareSettings](), newBodyGenerator[api.FleetDriverPage](),
		newBodyGenerator[api.Health](), newBodyGenerator[api.HoursResult](), newBodyGenerator[api.ImportResult](),
		newBodyGenerator[api.JobOfferPage](), newBodyGenerator[api.JobPage](), newBodyGenerator[api.Message](),
		newBodyGenerator[api.MessagePage](), newBodyGenerator[api.NotificationPage](), newBodyGenerator[api.PatientRecordPage](),
		newBodyGenerator[api.Presence](), newBodyGenerator[api.Provider](), newBodyGenerator[api.ProviderDashboard](),
		newBodyGenerator[api.ProviderDetail](), newBodyGenerator[api.ProviderPage](), newBodyGenerator[api.ProviderSummaryPage](),
		newBodyGenerator[api.PublicReviewPage](), newBodyGenerator[api.Registration](), newBodyGenerator[api.Report](),
		newBodyGenerator[api.ReportPage](), newBodyGenerator[api.Review](), newBodyGenerator[api.ReviewPage](),
		newBodyGenerator[api.Ride](), newBodyGenerator[api.RideEstimate](), newBodyGenerator[api.RideUpdatedEvent](),
		newBodyGenerator[api.Schedule](), newBodyGenerator[api.SchedulePage](), newBodyGenerator[api.Session](),
		newBodyGenerator[api.SlotPage](), newBodyGenerator[api.Upload](), newBodyGenerator[api.User](),
	}
}

// newBodyGenerator fills every field of Body. Its strings include invalid UTF-8 and the characters that JSON escapes.
func newBodyGenerator[Body any]() *rapid.Generator[any] {
	return rapid.MakeCustom[Body](rapid.MakeConfig{
		Kinds: map[reflect.Kind]*rapid.Generator[any]{
			reflect.String: rapid.OneOf(rapid.String(), rapid.Just("<ጤና> & \"\\\b\f\n\x00\u2028\xff\xe1\x8c")).AsAny(),
		},
		Types: map[reflect.Type]*rapid.Generator[any]{
			reflect.TypeFor[time.Time](): rapid.Map(rapid.Int64(), func(nanoseconds int64) any { return time.Unix(0, nanoseconds).UTC() }),
			reflect.TypeFor[api.Money](): rapid.Map(rapid.Int64(), func(cents int64) any { return decimal.New(cents, -2) }),
		},
	}).AsAny()
}

func getBodyName(generator *rapid.Generator[any]) string {
	return reflect.TypeOf(generator.Example()).Name()
}

func TestBodyCodec_WritesTheSameBytesAsEncodingJSON(t *testing.T) {
	t.Parallel()
	const exampleCount = 20
	for _, generator := range listBodyGenerators() {
		t.Run(getBodyName(generator), func(t *testing.T) {
			t.Parallel()
			for seed := range exampleCount {
				body := generator.Example(seed)
				var expected, actual strings.Builder
				require.NoError(t, json.NewEncoder(&expected).Encode(body))

				require.NoError(t, runtime.JSONMarshalWrite(&actual, body))

				require.Equal(t, expected.String(), actual.String(), "seed %d", seed)
			}
		})
	}
}

func TestBodyCodec_HasAGeneratorForEveryResponse(t *testing.T) {
	t.Parallel()
	generatorsByName := lo.KeyBy(listBodyGenerators(), getBodyName)
	for _, target := range listOperations() {
		for status, response := range target.Responses.Map() {
			if content := response.Value.Content["application/json"]; content != nil && status != "default" {
				assert.Contains(t, generatorsByName, path.Base(content.Schema.Ref), target.OperationID)
			}
		}
	}
}
