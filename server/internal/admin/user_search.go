package admin

import (
	"context"
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/pagination"
	"wanza.et/server/internal/phone"
	"wanza.et/server/internal/postgres"
)

const trigramLength = 3

var (
	phoneFragmentPattern = regexp.MustCompile(`^[\s+()\-0]*[1-9][\d\s()\-]*$`)
	nonDigitPattern      = regexp.MustCompile(`\D`)
	wildcardEscaper      = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

// SearchUsers returns a page of the accounts whose name, business name, email or phone contains
// params.Q, newest first.
func (s *Service) SearchUsers(ctx context.Context, params api.SearchUsersParams) (api.AdminUserPage, error) {
	page, err := pagination.ParseRequest[pagination.TimeKey](s.Cursors, params.Cursor, params.Limit)
	if err != nil {
		return api.AdminUserPage{}, err
	}
	after := lo.FromPtr(page.After)
	rows, err := postgres.QueryInTx(ctx, s.DB, func(tx *postgres.Tx) ([]db.AdminSearchUsersRow, error) {
		return postgres.QueryWithCustomPlans(ctx, tx, func() ([]db.AdminSearchUsersRow, error) {
			return tx.AdminSearchUsers(ctx, db.AdminSearchUsersParams{
				Pattern:   buildSearchPattern(lo.FromPtr(params.Q)),
				HasCursor: page.After != nil, AfterTime: after.Time, AfterID: after.ID, RowLimit: page.RowLimit(),
			})
		})
	})
	if err != nil {
		return api.AdminUserPage{}, fmt.Errorf("search users: %w", err)
	}
	rows, nextCursor := pagination.Trim(page, rows, func(row db.AdminSearchUsersRow) pagination.TimeKey {
		return pagination.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	users, err := listUsers(ctx, s.DB.Queries, lo.Map(rows, func(row db.AdminSearchUsersRow, _ int) uuid.UUID { return row.ID }))
	return api.AdminUserPage{Items: users, NextCursor: nextCursor}, err
}

// buildSearchPattern returns a LIKE pattern that matches the words of text in their order. A text without
// a whole trigram must start a word, because the index cannot find it elsewhere.
func buildSearchPattern(text string) string {
	if phoneFragmentPattern.MatchString(text) {
		return "%" + normalizePhoneFragment(text) + "%"
	}
	words := strings.Fields(text)
	pattern := strings.Join(lo.Map(words, func(word string, _ int) string { return wildcardEscaper.Replace(word) }), "%") + "%"
	if len(words) > 0 && lo.EveryBy(words, func(word string) bool { return utf8.RuneCountInString(word) < trigramLength }) {
		return "% " + pattern
	}
	return "%" + pattern
}

// normalizePhoneFragment returns a whole or partial phone number as it occurs in E.164.
func normalizePhoneFragment(text string) string {
	if normalized, err := phone.Normalize("q", text); err == nil {
		return normalized
	}
	return strings.TrimLeft(nonDigitPattern.ReplaceAllString(text, ""), "0")
}

// listUsers returns the accounts with the given ids, newest first.
func listUsers(ctx context.Context, q *db.Queries, ids []uuid.UUID) ([]api.AdminUser, error) {
	rows, err := q.AdminListUsers(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list users: %w", err)
	}
	return lo.Map(rows, func(row db.AdminListUsersRow, _ int) api.AdminUser {
		return api.AdminUser{
			ID: row.ID, FullName: row.FullName, Phone: row.Phone, Email: row.Email, Role: row.Role,
			Status: row.Status, StatusReason: row.StatusReason, ProviderName: row.ProviderName, CreatedAt: row.CreatedAt,
		}
	}), nil
}
