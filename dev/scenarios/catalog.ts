import type { TFunction } from 'i18next';
import { formatItemName } from '../../src/utils/orderLines';
import {
  buildClearedPrescriptionResult,
  buildVariedItems,
  setPharmacyItems,
} from '../fake-api/fixtures/catalog';
import { buildDoctor } from '../fake-api/fixtures/providers';
import { buildPharmacist, buildUser } from '../fake-api/fixtures/users';
import { getRecord, toPage } from '../fake-api/records';
import type { AppSetup, Scenario } from './types';

const stockEditor: AppSetup = {
  user: buildPharmacist(),
  route: ['ProviderTabs', { screen: 'Catalog' }],
  prepare: api => setPharmacyItems(api.state, buildVariedItems()),
};
const serviceEditor: AppSetup = { ...stockEditor, user: buildUser('provider') };
const catalogImport: AppSetup = { user: buildPharmacist(), route: ['CatalogImport'] };

const longItemName = formatItemName(getRecord(buildVariedItems(), 'insulin'));

function listPreviewPresses(t: TFunction): string[] {
  return [t('catalog.import.chooseFile'), t('common.next')];
}

export const catalogScenarios: Scenario[] = [
  { ...stockEditor, name: 'catalog/items', hasNetworkStates: true },
  { ...stockEditor, name: 'catalog/items-empty', prepare: api => setPharmacyItems(api.state, []) },
  {
    ...stockEditor,
    name: 'catalog/item-edit',
    listPresses: () => ['Paracetamol 500 mg tablet'],
    getForm: t => ({ submitLabel: t('common.save') }),
  },
  {
    ...stockEditor,
    name: 'catalog/item-invalid',
    listPresses: t => [t('catalog.item.add'), t('common.save')],
  },
  {
    ...stockEditor,
    name: 'catalog/item-delete',
    listPresses: t => [longItemName, t('common.delete')],
  },
  { ...stockEditor, name: 'catalog/tools', listPresses: t => [t('catalog.actions')] },
  {
    ...stockEditor,
    name: 'catalog/selection',
    listPresses: t => [
      t('catalog.actions'),
      t('catalog.selection.start'),
      'Paracetamol 500 mg tablet',
    ],
  },
  {
    ...stockEditor,
    name: 'catalog/selection-over-the-counter',
    listPresses: t => [
      t('catalog.actions'),
      t('catalog.selection.start'),
      'Amoxicillin 500 mg capsule',
      t('catalog.selection.overTheCounter'),
    ],
  },
  { ...serviceEditor, name: 'catalog/services', hasNetworkStates: true },
  {
    ...serviceEditor,
    name: 'catalog/services-empty',
    prepare(api) {
      api.state.providers = [buildDoctor({ catalog: toPage([]) })];
    },
  },
  { ...serviceEditor, name: 'catalog/service-edit', listPresses: () => ['Vaccination'] },
  { ...catalogImport, name: 'catalog/import' },
  {
    ...catalogImport,
    name: 'catalog/import-unreadable',
    prepare: api => api.failOnce('POST /me/provider/catalog/import', 415, 'import_format'),
    listPresses: t => [t('catalog.import.chooseFile')],
  },
  {
    ...catalogImport,
    name: 'catalog/import-columns',
    listPresses: t => [t('catalog.import.chooseFile')],
  },
  {
    ...catalogImport,
    name: 'catalog/import-name-columns',
    listPresses: t => [t('catalog.import.chooseFile'), 'Item + Strength'],
  },
  { ...catalogImport, name: 'catalog/import-preview', listPresses: listPreviewPresses },
  {
    ...catalogImport,
    name: 'catalog/import-preview-changed',
    prepare(api) {
      api.routes['POST /me/provider/catalog/import'] = buildClearedPrescriptionResult;
    },
    listPresses: listPreviewPresses,
  },
  {
    ...catalogImport,
    name: 'catalog/import-result',
    listPresses: t => [...listPreviewPresses(t), t('catalog.import.apply', { count: 4 })],
  },
];
