// Package searchindex writes the derived columns and dictionaries that package search reads.
package searchindex

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/db"
	"wanza.et/server/internal/searchtext"
)

// maxProviderWords bounds the size of a provider's row. Only service names can reach it.
const maxProviderWords = 2000

// RefreshProvider recomputes the provider's search words, sort name, city key and lowest service price.
// Call it in the transaction that changes the provider's profile or one of its services.
func RefreshProvider(ctx context.Context, q *db.Queries, providerID uuid.UUID) error {
	// The lock comes first, so that the later of two concurrent refreshes reads the services of both.
	provider, err := q.LockSearchIndexProvider(ctx, providerID)
	if err != nil {
		return fmt.Errorf("lock provider %s: %w", providerID, err)
	}
	serviceNames, err := q.ListSearchIndexServiceNames(ctx, providerID)
	if err != nil {
		return fmt.Errorf("list services of provider %s: %w", providerID, err)
	}
	err = q.UpdateSearchIndexProvider(ctx, db.UpdateSearchIndexProviderParams{
		ID:       providerID,
		Words:    ListProviderWords(provider, serviceNames),
		SortName: searchtext.Normalize(provider.Name),
		CityKey:  searchtext.ResolveCityKey(provider.City),
	})
	if err != nil {
		return fmt.Errorf("update search columns of provider %s: %w", providerID, err)
	}
	return q.DeleteSearchIndexUnusedWords(ctx)
}

// ListProviderWords returns the distinct words by which a search finds provider.
func ListProviderWords(provider db.LockSearchIndexProviderRow, serviceNames []string) []string {
	texts := []string{provider.Name, categoryKeywords[provider.Category]}
	for _, specialty := range provider.Specialties {
		texts = append(texts, specialtyKeywords[api.Specialty(specialty)])
	}
	words := lo.Uniq(searchtext.SplitNameWords(strings.Join(append(texts, serviceNames...), " ")))
	return lo.Slice(words, 0, maxProviderWords)
}
