package stocksheet

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"github.com/samber/lo"

	"wanza.et/server/internal/searchtext"
)

// minKnownFieldCount keeps a title such as "Price list" from passing as the header.
const minKnownFieldCount = 2

var totalLabelPattern = regexp.MustCompile(`(?i)^((grand |sub[ -]?)?totals?|sum|ጠቅላላ|(ጠቅላላ )?ድምር|waliigala) ?[:፦]?$`)

// extractHeader sets s.header and leaves in s.rows the rows below it, except totals and repeated page headers.
func (s *Sheet) extractHeader() {
	headerIndex, hasHeader := findHeaderIndex(s.rows)
	if !hasHeader {
		return
	}
	s.header = s.rows[headerIndex]
	headerRows := []row{s.header}
	if nextRow := lo.NthOrEmpty(s.rows, headerIndex+1); isSubheader(s.header, nextRow) {
		headerRows = append(headerRows, nextRow)
		s.header.cells = joinHeaders(s.header, nextRow)
	}
	s.rows = slices.DeleteFunc(s.rows[headerIndex:], func(r row) bool {
		return isTotalRow(r) || slices.ContainsFunc(headerRows, func(header row) bool { return slices.Equal(r.cells, header.cells) })
	})
}

// findHeaderIndex prefers a known header. Otherwise the first row of several cells is the header, unless it holds a number.
func findHeaderIndex(rows []row) (int, bool) {
	if headerIndex, fieldCount := findKnownHeader(rows); fieldCount > 0 {
		return headerIndex, true
	}
	index := slices.IndexFunc(lo.Slice(rows, 0, headerSearchRowCount), func(r row) bool { return len(lo.Compact(r.cells)) > 1 })
	return index, index >= 0 && !slices.ContainsFunc(rows[index].cells, isNumber)
}

// findKnownHeader returns the row that names the most fields. fieldCount is 0 when no row names enough.
func findKnownHeader(rows []row) (headerIndex, fieldCount int) {
	for index, r := range lo.Slice(rows, 0, headerSearchRowCount) {
		columns := findFieldColumns(r.cells)
		// The cells of an item can be header words too: "Insulin 100 units", "Pack", "Rx".
		isItem := slices.ContainsFunc(r.cells, isNumber) && (columns[fieldPrice] == nil || isNumber(r.getText(columns[fieldPrice])))
		if !isItem && len(columns) >= minKnownFieldCount && len(columns) > fieldCount {
			headerIndex, fieldCount = index, len(columns)
		}
	}
	return headerIndex, fieldCount
}

// isSubheader reports whether r divides header's columns, as "Cost" and "Selling" under a merged "Price".
func isSubheader(header, r row) bool {
	nameColumn, hasNameColumn := lo.First(Sheet{header: header}.ProposeMapping().Name)
	return hasNameColumn && r.getValue(&nameColumn) == "" &&
		len(lo.Compact(r.cells)) > 1 && !slices.ContainsFunc(r.cells, searchtext.HasDigit)
}

// joinHeaders prefixes each cell of subheader with the header above it. A merged cell has its text in its first column.
func joinHeaders(header, subheader row) []string {
	var groupTitle string
	return lo.Times(max(len(header.cells), len(subheader.cells)), func(column int) string {
		title, subtitle := header.getText(&column), subheader.getText(&column)
		if subtitle == "" {
			groupTitle = ""
			return title
		}
		groupTitle = cmp.Or(title, groupTitle)
		return strings.TrimSpace(groupTitle + " " + subtitle)
	})
}

func isTotalRow(r row) bool {
	return totalLabelPattern.MatchString(lo.CoalesceOrEmpty(r.cells...))
}
