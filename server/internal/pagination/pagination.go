// Package pagination implements the API's keyset cursors.
package pagination

import (
	"bytes"
	"encoding/base64"
	"encoding/json"

	"github.com/samber/lo"

	"wanza.et/server/internal/apperror"
)

const defaultPageSize = 20

var errInvalidCursor = apperror.Invalid("invalid_cursor", "cursor", "cursor must be the nextCursor of a previous page")

// Request is a page request. Key is the struct of columns that orders the list.
type Request[Key any] struct {
	// After is the key of the previous page's last row, or nil on the first page.
	After *Key
	Size  int
}

// ParseRequest reads the cursor and limit query parameters.
func ParseRequest[Key any](cursor *string, limit *int) (Request[Key], error) {
	request := Request[Key]{Size: lo.FromPtrOr(limit, defaultPageSize)}
	if lo.FromPtr(cursor) == "" {
		return request, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(*cursor)
	// PostgreSQL text cannot hold NUL.
	if err != nil || bytes.Contains(encodedKey, []byte(`\u0000`)) || json.Unmarshal(encodedKey, &request.After) != nil {
		return request, errInvalidCursor
	}
	return request, nil
}

// RowLimit is the query's LIMIT: one more than the page size, to detect a next page.
func (r Request[Key]) RowLimit() int {
	return r.Size + 1
}

// Trim cuts rows, read with request.RowLimit, to the page size and returns the next cursor, if any.
func Trim[Row, Key any](request Request[Key], rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= request.Size {
		return rows, nil
	}
	rows = rows[:request.Size]
	encodedKey := lo.Must(json.Marshal(getKey(rows[len(rows)-1])))
	return rows, new(base64.RawURLEncoding.EncodeToString(encodedKey))
}
