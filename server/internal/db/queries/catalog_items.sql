-- name: LockCatalog :one
-- Serializes every write to a provider's items. Row locks on the items alone deadlock between orders.
-- The status refuses a write that was authorized before its provider's suspension or deletion.
SELECT category FROM providers WHERE id = @provider_id AND status <> 'suspended' FOR NO KEY UPDATE;

-- name: IsCatalogPublic :one
SELECT EXISTS (SELECT FROM providers WHERE id = @provider_id AND status = 'verified');

-- name: GetCatalogItem :one
SELECT * FROM catalog_items WHERE id = @id AND provider_id = @provider_id;

-- name: ListCatalogItems :many
SELECT * FROM catalog_items
WHERE provider_id = @provider_id
    AND (active OR @includes_inactive::boolean)
    AND (sqlc.narg(max_stock)::integer IS NULL OR stock <= sqlc.narg(max_stock))
    AND (sqlc.narg(prescription_only)::boolean IS NULL OR prescription_only = sqlc.narg(prescription_only))
    AND (sqlc.narg(patterns)::text[] IS NULL
        OR (SELECT search_text FROM item_names WHERE item_names.id = name_id) LIKE ALL (sqlc.narg(patterns)::text[]))
    AND (lower(name), catalog_items.id) > (lower(@after_name::text), @after_id::uuid)
ORDER BY lower(name), catalog_items.id
LIMIT @row_limit::integer;

-- name: ListAllCatalogItems :many
SELECT * FROM catalog_items WHERE provider_id = @provider_id ORDER BY lower(name), id;

-- name: ListExportedCatalogItems :many
SELECT name, generic_name, pack_size, unit, price, stock, prescription_only FROM catalog_items
WHERE provider_id = @provider_id ORDER BY lower(name), id;

-- name: UpsertCatalogItems :exec
-- items is a JSON array of the API's CatalogItem, and name_ids is parallel to it.
INSERT INTO catalog_items (
    id, provider_id, name_id, name, generic_name, pack_size, kind, price, unit, stock, stock_updated_at,
    prescription_only, active
)
SELECT (item->>'id')::uuid, @provider_id::uuid, name_id, item->>'name', item->>'genericName', item->>'packSize',
    (item->>'kind')::item_kind, (item->>'price')::numeric, item->>'unit', (item->>'stock')::integer,
    (item->>'stockUpdatedAt')::timestamptz, (item->>'prescriptionOnly')::boolean, (item->>'active')::boolean
FROM (SELECT jsonb_array_elements(@items::jsonb) AS item, unnest(@name_ids::bigint[]) AS name_id) AS input
ON CONFLICT (id) DO UPDATE SET
    name_id = excluded.name_id, name = excluded.name, generic_name = excluded.generic_name,
    pack_size = excluded.pack_size, kind = excluded.kind, price = excluded.price, unit = excluded.unit,
    stock = excluded.stock, stock_updated_at = excluded.stock_updated_at,
    prescription_only = excluded.prescription_only, active = excluded.active;

-- name: SetCatalogPrescriptionOnly :exec
UPDATE catalog_items SET prescription_only = @prescription_only
WHERE provider_id = @provider_id AND id = ANY(@item_ids::uuid[]);

-- name: DeleteCatalogItem :one
DELETE FROM catalog_items WHERE id = @id AND provider_id = @provider_id RETURNING kind;
