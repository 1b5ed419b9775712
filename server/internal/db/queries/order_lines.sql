-- name: ListOrderableItems :many
SELECT * FROM catalog_items WHERE id = ANY(@item_ids::uuid[]) AND provider_id = @provider_id AND active;

-- name: InsertOrderLines :copyfrom
INSERT INTO order_lines (booking_id, line_index, item_id, name, unit, qty, unit_price, prescription_only)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: ListOrderShortages :many
SELECT order_lines.booking_id, order_lines.line_index, order_lines.item_id, order_lines.name, catalog_items.stock
FROM order_lines JOIN catalog_items ON catalog_items.id = order_lines.item_id
WHERE order_lines.booking_id = ANY(@booking_ids::uuid[]) AND catalog_items.stock < order_lines.qty
ORDER BY order_lines.line_index;

-- name: DeductOrderStock :exec
-- A deleted or untracked item has nothing to deduct, so its line keeps deducted_qty 0.
WITH deducted AS (
    UPDATE catalog_items SET stock = stock - line.qty
    FROM order_lines AS line
    WHERE line.booking_id = @booking_id AND catalog_items.id = line.item_id AND stock IS NOT NULL
    RETURNING line.line_index
)
UPDATE order_lines SET deducted_qty = qty
WHERE order_lines.booking_id = @booking_id AND order_lines.line_index IN (SELECT line_index FROM deducted);

-- name: RestoreOrderStock :exec
-- Both updates read deducted_qty as it was before the statement.
WITH restored AS (
    UPDATE catalog_items SET stock = stock + line.deducted_qty
    FROM order_lines AS line
    WHERE line.booking_id = @booking_id AND catalog_items.id = line.item_id AND line.deducted_qty > 0
)
UPDATE order_lines SET deducted_qty = 0 WHERE order_lines.booking_id = @booking_id AND order_lines.deducted_qty > 0;
