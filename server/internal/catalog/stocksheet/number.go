package stocksheet

import (
	"errors"
	"regexp"
	"strings"

	"github.com/shopspring/decimal"
)

const maxNumberLength = 40

var (
	errInvalidNumber   = errors.New("text is not a non-negative number")
	errAmbiguousNumber = errors.New("separator may mark thousands or decimals")

	currencyPattern     = regexp.MustCompile(`(?i)^(etb|birr|br|qarshii|ብር)\.? ?| ?(etb|birr|br|qarshii|ብር)\.?$`)
	decimalPointPattern = regexp.MustCompile(`^((\d+|[1-9]\d{0,2}([, '’]\d{3})+)(\.\d+)?|\.\d+)$`)
	decimalCommaPattern = regexp.MustCompile(`^(\d+|[1-9]\d{0,2}([. '’]\d{3})+)(,\d+)?$`)
	// paddedPattern matches a last group of three digits that ends in 0, as in "1.200".
	paddedPattern = regexp.MustCompile(`[.,]\d\d0$`)
	// misgroupedPattern matches a comma before more than three digits, as in "1,2000".
	misgroupedPattern = regexp.MustCompile(`,\d{4,}$`)

	decimalPointReplacer = strings.NewReplacer(",", "", " ", "", "'", "", "’", "")
	decimalCommaReplacer = strings.NewReplacer(",", ".", ".", "", " ", "", "'", "", "’", "")
)

// numberStyle is how a column writes numbers. It decides only those, such as "1,200", that are valid with both marks.
type numberStyle struct {
	hasDecimalPoint bool
	hasDecimalComma bool
	// hasPaddedDecimals is true when the column pads fractions to three digits, as in "0.500".
	hasPaddedDecimals bool
}

// detectNumberStyle returns the style of column, or that of fallbackColumn when no cell of column shows one.
func (s Sheet) detectNumberStyle(column, fallbackColumn *int) numberStyle {
	style := s.scanNumberStyle(column)
	if style == (numberStyle{}) {
		style = s.scanNumberStyle(fallbackColumn)
	}
	// Ethiopia writes a decimal point, and so does a workbook in its numeric cells. Only semicolons suggest a computer
	// that is set to another region; elsewhere one typed "12,5" must not turn "1,255" into 1.26.
	if s.delimiter != ';' {
		style.hasDecimalPoint = true
	}
	return style
}

// scanNumberStyle learns from the cells of column that are valid with only one decimal mark.
func (s Sheet) scanNumberStyle(column *int) numberStyle {
	var style numberStyle
	for _, r := range s.rows {
		cell := r.getNumberText(column)
		if !strings.ContainsAny(cell, ".,") {
			continue
		}
		if text, fitsPoint, fitsComma := matchNumber(cell); fitsPoint != fitsComma {
			style.hasDecimalPoint = style.hasDecimalPoint || fitsPoint
			style.hasDecimalComma = style.hasDecimalComma || fitsComma
			style.hasPaddedDecimals = style.hasPaddedDecimals || paddedPattern.MatchString(text)
		}
	}
	return style
}

// matchNumber returns cell without its currency, and the decimal marks with which that text is a number.
func matchNumber(cell string) (text string, fitsPoint, fitsComma bool) {
	if len(cell) > maxNumberLength {
		return cell, false, false
	}
	text = currencyPattern.ReplaceAllString(cell, "")
	return text, decimalPointPattern.MatchString(text), decimalCommaPattern.MatchString(text)
}

func isNumber(cell string) bool {
	_, fitsPoint, fitsComma := matchNumber(cell)
	return fitsPoint || fitsComma
}

func (style numberStyle) parseNumber(cell string) (decimal.Decimal, error) {
	text, fitsPoint, fitsComma := matchNumber(cell)
	if !fitsPoint && !fitsComma {
		return decimal.Zero, errInvalidNumber
	}
	if style.hasDecimalPoint && misgroupedPattern.MatchString(text) {
		return decimal.Zero, errAmbiguousNumber
	}
	if fitsPoint && fitsComma && strings.ContainsAny(text, ".,") {
		if style.isAmbiguous(text) {
			return decimal.Zero, errAmbiguousNumber
		}
		fitsPoint = style.hasDecimalPoint
	}
	if fitsPoint {
		return decimal.NewFromString(decimalPointReplacer.Replace(text))
	}
	return decimal.NewFromString(decimalCommaReplacer.Replace(text))
}

// isAmbiguous takes a text with one separator before three digits. The column must show exactly one decimal mark.
// Even then, "1.200" in a column that pads no other fraction is as likely a typed 1200 as 1.2.
func (style numberStyle) isAmbiguous(text string) bool {
	if style.hasDecimalPoint == style.hasDecimalComma {
		return true
	}
	isFraction := strings.Contains(text, ".") == style.hasDecimalPoint
	return isFraction && paddedPattern.MatchString(text) && !style.hasPaddedDecimals
}
