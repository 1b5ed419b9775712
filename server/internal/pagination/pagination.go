// Package pagination implements the API's keyset cursors.
package pagination

import "github.com/samber/lo"

const defaultPageSize = 20

// Request is a page request. Key is the struct of columns that orders the list.
type Request[Key any] struct {
	// After is the key of the previous page's last row, or nil on the first page.
	After *Key
	Size  int

	signer Signer
}

// ParseRequest reads the cursor and limit query parameters. It refuses a cursor that signer did not sign.
func ParseRequest[Key any](signer Signer, cursor *string, limit *int) (request Request[Key], err error) {
	request = Request[Key]{Size: lo.FromPtrOr(limit, defaultPageSize), signer: signer}
	if lo.FromPtr(cursor) != "" {
		request.After, err = decodeCursor[Key](signer, *cursor)
	}
	return request, err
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
	return rows, new(encodeCursor(request.signer, getKey(rows[len(rows)-1])))
}
