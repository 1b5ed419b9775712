package httpapi_test

import (
	"bytes"
	"fmt"
	"log"
	"log/slog"
	"net/http"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/apitest"
)

// captureLog replaces the process's logger, so its caller must not be a parallel test.
func captureLog(t *testing.T) *bytes.Buffer {
	previousLogger, previousFlags := slog.Default(), log.Flags()
	t.Cleanup(func() {
		slog.SetDefault(previousLogger)
		log.SetOutput(os.Stderr)
		log.SetFlags(previousFlags)
	})
	var output bytes.Buffer
	slog.SetDefault(slog.New(slog.NewTextHandler(&output, &slog.HandlerOptions{
		Level: slog.LevelDebug,
		// The digits of a time or a duration could equal a code.
		ReplaceAttr: func(_ []string, attribute slog.Attr) slog.Attr {
			return lo.Ternary(attribute.Key == slog.TimeKey || attribute.Key == "duration", slog.Attr{}, attribute)
		},
	})))
	return &output
}

// listPrivateValues returns what request sends that must not reach the log.
func listPrivateValues(request sample) []string {
	// Every JWT, Ethiopian phone and test email address holds one of these.
	values := []string{"eyJ", "+2519", "@example.com", lo.Must(url.ParseQuery(request.query)).Get("q")}
	if request.id != uuid.Nil {
		values = append(values, request.id.String())
	}
	body, _ := request.decodeBody().(object)
	privateFields := []string{"code", "password", "newPassword", "refreshToken", "fullName", "notes", "text", "reason"}
	for _, value := range lo.PickByKeys(body, privateFields) {
		values = append(values, fmt.Sprint(value))
	}
	return lo.Compact(values)
}

// logEveryOperation calls prepare, sends every sample, and asserts that the log holds none of their private values.
func logEveryOperation(t *testing.T, prepare func(f fixture)) string {
	f, operations := newFixture(t), listOperations()
	requests := lo.Map(operations, func(target operation, _ int) sample { return target.buildSample(f) })
	prepare(f)
	output := captureLog(t)

	for index, target := range operations {
		target.sendRequest(requests[index])
	}
	f.App.Services.Accounts.WaitForEmails()

	logText := output.String()
	privateValues := lo.Uniq(lo.FlatMap(requests, func(request sample, _ int) []string { return listPrivateValues(request) }))
	assert.Empty(t, lo.Filter(privateValues, func(value string, _ int) bool { return strings.Contains(logText, value) }))
	return logText
}

func TestLog_HoldsNoPrivateValueOfARequest(t *testing.T) {
	logText := logEveryOperation(t, func(fixture) {})

	require.Contains(t, logText, "route=/auth/login status=200")
}

func TestLog_HoldsNoPrivateValueOfAFailedQuery(t *testing.T) {
	logText := logEveryOperation(t, func(f fixture) {
		// PostgreSQL reports a failed check with the whole row.
		f.ExecSQL(`DO $$ DECLARE name text; BEGIN
			FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' LOOP
				EXECUTE format('ALTER TABLE %I ADD CHECK (false) NOT VALID', name);
			END LOOP;
			ALTER TABLE item_names RENAME TO missing_item_names;
		END $$`)
	})

	require.Contains(t, logText, "route=/auth/register status=500")
	require.Contains(t, logText, "route=/drugs/search status=500")
}

func TestLog_OmitsTheMethodAndPathOfAnUnknownRoute(t *testing.T) {
	caller, output := apitest.NewServer(t).NewAnonymousClient(), captureLog(t)

	caller.SendJSON("HANA", "/users/0911234567", nil).RequireStatus(http.StatusNotFound)

	assert.Equal(t, "level=INFO msg=request method=other route=unmatched status=404\n", output.String())
}
