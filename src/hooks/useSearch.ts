import { useState } from 'react';
import type { Category } from '../services/api';
import type { SearchOrigin } from '../store/preferencesSlice';
import { DEFAULT_FILTERS, type SearchFilters } from '../utils/searchFilters';
import type { ResultKind } from '../utils/searchResults';
import { useDebouncedValue } from './useDebouncedValue';
import { useSearchOrigin } from './useSearchOrigin';
import { type SearchResults, useSearchResults } from './useSearchResults';

export type SearchSheetName = 'filters' | 'category' | 'radius' | 'sort' | 'origin';

/** The state of the search screen. */
export interface Search extends SearchResults {
  text: string;
  setText(text: string): void;
  /** The text of the current results. */
  searchedText: string;
  filters: SearchFilters;
  changeFilters(change: Partial<SearchFilters>): void;
  origin: SearchOrigin | null;
  /** The kind of results on screen. */
  kind: ResultKind;
  selectKind(kind: ResultKind): void;
  openSheetName: SearchSheetName | null;
  openSheet(name: SearchSheetName): void;
  closeSheet(): void;
}

export function useSearch(initialCategory?: Category): Search {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({ ...DEFAULT_FILTERS, category: initialCategory });
  const [selectedKind, selectKind] = useState<ResultKind>();
  const [openSheetName, setOpenSheetName] = useState<SearchSheetName | null>(null);
  const { origin } = useSearchOrigin();
  const searchedText = useDebouncedValue(text.trim());
  const results = useSearchResults(searchedText, filters, origin);
  return {
    ...results,
    text,
    setText,
    searchedText,
    filters,
    changeFilters: change => setFilters(current => ({ ...current, ...change })),
    origin,
    kind: results.kinds.find(kind => kind === selectedKind) ?? results.kinds[0],
    selectKind,
    openSheetName,
    openSheet: setOpenSheetName,
    closeSheet: () => setOpenSheetName(null),
  };
}
