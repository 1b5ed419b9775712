/** Converts a decimal string to integer cents, in which sums are exact. */
export function toCents(amount: string): number {
  const [birr, cents = ''] = amount.split('.');
  return Number(birr) * 100 + Number(cents.padEnd(2, '0'));
}

export function fromCents(cents: number): string {
  return `${Math.floor(cents / 100)}.${String(cents % 100).padStart(2, '0')}`;
}

/** Returns "1,234.50" for "1234.5", and omits ".00". */
export function formatAmount(amount: string): string {
  return fromCents(toCents(amount))
    .replace(/\B(?=(\d{3})+\.)/g, ',')
    .replace(/\.00$/, '');
}

/** Reads a typed amount such as "1,200.50", "1 200" or "12,5". Returns null when it is invalid or ambiguous. */
export function parseAmount(text: string): string | null {
  // A space is dropped only before a group of three digits, so that "12 50" is not read as 1250.
  const compact = text.replace(/\s(?=\d{3}(?!\d))|ETB|birr|br|ብር/gi, '').trim();
  const hasGroupedThousands = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/.test(compact);
  const decimal = hasGroupedThousands ? compact.replace(/,/g, '') : compact.replace(',', '.');
  return /^\d{1,10}(\.\d{1,2})?$/.test(decimal) ? fromCents(toCents(decimal)) : null;
}
