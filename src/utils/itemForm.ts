import { z } from 'zod';
import type { CatalogItem, CatalogItemUpdate, Category, ItemKind } from '../services/api';
import {
  createCatalogItemBody,
  createCatalogItemBodyStockMax,
} from '../services/api/generated/validation';
import { i18n } from '../translations';
import { amountSchema, withTrim } from './validation';

const itemKindByCategory: Partial<Record<Category, ItemKind>> = {
  pharmacy: 'drug',
  pharma_wholesaler: 'drug',
  med_wholesaler: 'product',
  oxygen_plant: 'oxygen',
};

export function getNewItemKind(category: Category): ItemKind {
  return itemKindByCategory[category] ?? 'service';
}

/** Reads "1200", "1,200" or "1 200". Returns null for any other text, and above the API's maximum. */
function parseStock(text: string): number | null {
  const stock = Number(text.replace(/[, ]/g, ''));
  const isWholeNumber = /^(\d+|\d{1,3}([, ]\d{3})+)$/.test(text.trim());
  return isWholeNumber && stock <= createCatalogItemBodyStockMax ? stock : null;
}

const { shape } = createCatalogItemBody;

export const itemFormSchema = z
  .object({
    name: withTrim(shape.name),
    genericName: withTrim(shape.genericName.unwrap()),
    packSize: withTrim(shape.packSize.unwrap()),
    unit: withTrim(shape.unit.unwrap()),
    price: amountSchema,
    isStockTracked: z.boolean(),
    stock: z.string(),
    prescriptionOnly: z.boolean(),
    active: z.boolean(),
  })
  .refine(values => !values.isStockTracked || parseStock(values.stock) !== null, {
    path: ['stock'],
    error: () => i18n.t('catalog.invalidStock'),
    // By default an invalid name or price would hide this error until the next submit.
    when: () => true,
  })
  .transform(({ isStockTracked, stock, ...fields }) => ({
    ...fields,
    stock: isStockTracked ? parseStock(stock) : null,
  }));

export type ItemFormValues = z.input<typeof itemFormSchema>;
export type ItemFields = z.output<typeof itemFormSchema>;

/** Returns the values of item, or without it those of a new item of kind. */
export function toFormValues(item: CatalogItem | undefined, kind: ItemKind): ItemFormValues {
  return {
    name: item?.name ?? '',
    genericName: item?.genericName ?? '',
    packSize: item?.packSize ?? '',
    unit: item?.unit ?? '',
    price: item?.price ?? '',
    isStockTracked: item ? item.stock !== null : kind !== 'service',
    stock: String(item?.stock ?? ''),
    prescriptionOnly: item?.prescriptionOnly ?? kind === 'drug',
    active: item?.active ?? true,
  };
}

/** Leaves out the fields that the user did not change, so that a rename does not restore stock sold meanwhile. */
export function pickChangedFields(item: CatalogItem, fields: ItemFields): CatalogItemUpdate {
  const initialFields: Record<string, unknown> = itemFormSchema.parse(
    toFormValues(item, item.kind),
  );
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => value !== initialFields[name]),
  );
}
