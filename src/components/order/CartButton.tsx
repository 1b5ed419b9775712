// PLACEHOLDER(orders)
export function CartButton(): null {
  return null;
}
