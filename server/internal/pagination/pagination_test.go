package pagination_test

import (
	"bytes"
	"encoding/base64"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/internal/pagination"
)

const invalidCursorMessage = "cursor must be the nextCursor of a previous page"

var signer = pagination.Signer{Secret: []byte("first secret")}

// readFirstPage returns the first two of rows and the cursor that follows them.
func readFirstPage(t *testing.T, rows ...int) ([]int, *string) {
	t.Helper()
	request, err := pagination.ParseRequest[int](signer, nil, new(2))
	require.NoError(t, err)
	return pagination.Trim(request, rows, func(row int) int { return row })
}

func TestTrim_DropsTheRowThatDetectsANextPage(t *testing.T) {
	t.Parallel()

	rows, _ := readFirstPage(t, 100, 200, 300)

	assert.Equal(t, []int{100, 200}, rows)
}

func TestTrim_GivesAFullLastPageNoCursor(t *testing.T) {
	t.Parallel()

	_, cursor := readFirstPage(t, 100, 200)

	assert.Nil(t, cursor)
}

func TestParseRequest_ContinuesAfterThePreviousPage(t *testing.T) {
	t.Parallel()
	_, cursor := readFirstPage(t, 100, 200, 300)

	request, err := pagination.ParseRequest[int](signer, cursor, nil)

	require.NoError(t, err)
	assert.Equal(t, new(200), request.After)
}

func TestParseRequest_RefusesAnEditedKey(t *testing.T) {
	t.Parallel()
	_, cursor := readFirstPage(t, 100, 200, 300)
	content := bytes.Replace(lo.Must(base64.RawURLEncoding.DecodeString(*cursor)), []byte("200"), []byte("201"), 1)

	_, err := pagination.ParseRequest[int](signer, new(base64.RawURLEncoding.EncodeToString(content)), nil)

	assert.EqualError(t, err, invalidCursorMessage)
}

func TestParseRequest_RefusesTheCursorOfAnotherSecret(t *testing.T) {
	t.Parallel()
	_, cursor := readFirstPage(t, 100, 200, 300)

	_, err := pagination.ParseRequest[int](pagination.Signer{Secret: []byte("second secret")}, cursor, nil)

	assert.EqualError(t, err, invalidCursorMessage)
}

func TestParseRequest_RefusesTheCursorOfAnotherKeyType(t *testing.T) {
	t.Parallel()
	_, cursor := readFirstPage(t, 100, 200, 300)

	_, err := pagination.ParseRequest[float64](signer, cursor, nil)

	assert.EqualError(t, err, invalidCursorMessage)
}
