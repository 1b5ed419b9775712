/** The largest `limit` that a list route accepts. */
export const MAX_PAGE_SIZE = 100;
