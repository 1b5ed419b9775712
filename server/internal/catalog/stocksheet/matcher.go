package stocksheet

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
)

// entry is an item of the catalog that an import is building.
type entry struct {
	item api.CatalogItem
	// previous is nil for a new item.
	previous *api.CatalogItem
	// rowNumber is the row that set the item, or 0 while none has.
	rowNumber int
}

// matcher applies rows, in order, to a catalog.
type matcher struct {
	mapping api.ColumnMapping
	newItem api.CatalogItem
	// entriesByKey has several entries for a key only when the provider added the same item twice by hand.
	entriesByKey map[itemKey][]*entry
	// packSizesByName describes the catalog before the import.
	packSizesByName map[string][]string
	fileKeys        map[itemKey]bool
}

func newMatcher(mapping api.ColumnMapping, rows []itemRow, catalog []api.CatalogItem, newItem api.CatalogItem) *matcher {
	m := &matcher{
		mapping: mapping, newItem: newItem, entriesByKey: map[itemKey][]*entry{}, packSizesByName: map[string][]string{},
		fileKeys: lo.SliceToMap(rows, func(row itemRow) (itemKey, bool) { return row.key, true }),
	}
	for index, item := range catalog {
		key := newItemKey(item.Name, item.PackSize)
		if len(m.entriesByKey[key]) == 0 {
			m.packSizesByName[key.name] = append(m.packSizesByName[key.name], key.packSize)
		}
		m.entriesByKey[key] = append(m.entriesByKey[key], &entry{item: item, previous: &catalog[index]})
	}
	return m
}

// applyRow returns the entry that row created, updated or merged into.
func (m *matcher) applyRow(row itemRow) (*entry, *rejection) {
	if row.rejection != nil {
		return nil, row.rejection
	}
	key, isResolved := m.resolveKey(row.key)
	if !isResolved {
		return nil, &rejection{cause: api.ImportRejectionPackSizeMissing}
	}
	m.rekeyItemWithoutPackSize(key)
	entries := m.entriesByKey[key]
	if len(entries) == 0 {
		return m.createEntry(key, row)
	}
	if target, ok := lo.Find(entries, func(e *entry) bool { return e.rowNumber == 0 }); ok {
		return target, m.updateEntry(target, row)
	}
	return entries[0], mergeRow(entries[0], row)
}

// resolveKey takes the pack size from the catalog when the file has no such column. It fails when several fit.
func (m *matcher) resolveKey(key itemKey) (itemKey, bool) {
	packSizes := m.packSizesByName[key.name]
	if m.mapping.PackSize != nil || len(packSizes) == 0 || len(m.entriesByKey[key]) > 0 {
		return key, true
	}
	return itemKey{name: key.name, packSize: packSizes[0]}, len(packSizes) == 1
}

// rekeyItemWithoutPackSize moves an item that has no pack size to key, unless the file also lists it without one.
// A file that gains a pack size column would otherwise duplicate the whole catalog.
func (m *matcher) rekeyItemWithoutPackSize(key itemKey) {
	bareKey := itemKey{name: key.name}
	if len(m.entriesByKey[key]) == 0 && !m.fileKeys[bareKey] {
		m.entriesByKey[key] = m.entriesByKey[bareKey]
		delete(m.entriesByKey, bareKey)
	}
}

func (m *matcher) createEntry(key itemKey, row itemRow) (*entry, *rejection) {
	if row.price == nil {
		return nil, &rejection{cause: api.ImportRejectionPriceMissing}
	}
	if m.mapping.Stock == nil && m.newItem.Kind != api.ItemKindService {
		return nil, &rejection{cause: api.ImportRejectionStockMissing}
	}
	created := &entry{item: m.newItem}
	created.item.ID, created.item.Name = uuid.New(), row.name
	if rejected := m.updateEntry(created, row); rejected != nil {
		return nil, rejected
	}
	m.entriesByKey[key] = []*entry{created}
	return created, nil
}

func (m *matcher) updateEntry(target *entry, row itemRow) *rejection {
	// Stock programs write 0 for a price that nobody entered, so only the editor can make an item free.
	wasFree := target.previous != nil && target.previous.Price.IsZero()
	if row.price != nil && row.price.IsZero() && !wasFree {
		return &rejection{cause: api.ImportRejectionPriceZero}
	}
	target.rowNumber = row.number
	item := &target.item
	item.GenericName = cmp.Or(row.genericName, item.GenericName)
	item.PackSize = cmp.Or(row.packSize, item.PackSize)
	item.Unit = cmp.Or(row.unit, item.Unit)
	item.Price = lo.FromPtrOr(row.price, item.Price)
	item.PrescriptionOnly = lo.FromPtrOr(row.prescriptionOnly, item.PrescriptionOnly)
	if m.mapping.Stock != nil {
		item.Stock, item.StockUpdatedAt = row.stock, m.newItem.StockUpdatedAt
	}
	return nil
}

// mergeRow adds the stock of another batch at the same price. Any other repeat is a duplicate.
func mergeRow(target *entry, row itemRow) *rejection {
	item := &target.item
	hasSamePrice := row.price != nil && row.price.Equal(item.Price)
	if !hasSamePrice || item.Stock == nil || row.stock == nil || *item.Stock+*row.stock > maxStock {
		return &rejection{cause: api.ImportRejectionDuplicate, relatedRowNumber: target.rowNumber}
	}
	item.Stock = new(*item.Stock + *row.stock)
	item.PrescriptionOnly = item.PrescriptionOnly || lo.FromPtr(row.prescriptionOnly)
	return nil
}
