import { CatalogImportScreen } from '../../screens/catalog/CatalogImportScreen';
import type { ScreenGroup } from '../types';

export type CatalogParams = {
  CatalogImport: undefined;
};

export const catalogScreens: ScreenGroup<CatalogParams> = {
  CatalogImport: CatalogImportScreen,
};
