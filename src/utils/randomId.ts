/** Returns an identifier that is unique for one user. It is not a secret. */
export function createRandomId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
