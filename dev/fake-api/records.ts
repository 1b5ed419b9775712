import { ApiError } from '../../src/services/api/ApiError';
import type { FakeRequest } from './types';

let nextId = 1;

export function createId(): string {
  return `00000000-0000-4000-8000-${String(nextId++).padStart(12, '0')}`;
}

export function toPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

/** Reports whether text contains the request's `q`, in any letter case. */
export function matchesQuery(text: string, { q = '' }: FakeRequest['query']): boolean {
  return text.toLowerCase().includes(String(q).toLowerCase());
}

export function getRecord<Item extends { id: string }>(records: Item[], id: string): Item {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw new ApiError(404, 'not_found', `no record has the id ${id}`);
  }
  return record;
}

export function addRecord<Item>(records: Item[], record: Item): Item {
  records.push(record);
  return record;
}

export function updateRecord<Item extends { id: string }>(
  records: Item[],
  id: string,
  change: Partial<Item>,
): Item {
  return Object.assign(getRecord(records, id), change);
}

export function deleteRecord<Item extends { id: string }>(records: Item[], id: string): void {
  records.splice(records.indexOf(getRecord(records, id)), 1);
}
