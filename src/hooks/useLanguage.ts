import type { Language } from '../services/api';
import { useAppSelector } from '../store';
import { DEFAULT_LANGUAGE } from '../translations';

export function useLanguage(): Language {
  return useAppSelector(state => state.preferences.language) ?? DEFAULT_LANGUAGE;
}
