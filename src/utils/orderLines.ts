import type { CatalogItem, OrderLine, OrderLineInput } from '../services/api';
import { fromCents, toCents } from './money';

/** Returns the name with its pack size, which tells two items of one name apart. */
export function formatItemName({ name, packSize }: CatalogItem): string {
  return packSize ? `${name} (${packSize})` : name;
}

export function toOrderLine(item: CatalogItem, qty: number): OrderLine {
  return {
    itemId: item.id,
    name: formatItemName(item),
    unit: item.unit,
    unitPrice: item.price,
    prescriptionOnly: item.prescriptionOnly,
    qty,
  };
}

/** Returns the sum of qty × unitPrice, plus fare. */
export function sumLines(lines: Pick<OrderLine, 'qty' | 'unitPrice'>[], fare = '0'): string {
  return fromCents(
    lines.reduce((sum, line) => sum + line.qty * toCents(line.unitPrice), toCents(fare)),
  );
}

export function toLineInputs(lines: OrderLineInput[]): OrderLineInput[] {
  return lines.map(({ itemId, qty }) => ({ itemId, qty }));
}
