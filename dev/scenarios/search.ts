import type { TFunction } from 'i18next';
import type { Category, DrugResultPage, ProviderDetail } from '../../src/services/api';
import { bookingKindByCategory } from '../../src/utils/categories';
import type { FakeApi } from '../fake-api/FakeApi';
import { buildAppointment } from '../fake-api/fixtures/bookings';
import { buildCart } from '../fake-api/fixtures/catalog';
import {
  buildDoctor,
  buildDrug,
  buildPharmacy,
  buildSchedule,
  buildService,
} from '../fake-api/fixtures/providers';
import { buildNearbyProviders } from '../fake-api/fixtures/searchResults';
import { buildUser } from '../fake-api/fixtures/users';
import { toPage } from '../fake-api/records';
import { toProviderSummary } from '../fake-api/routes/search';
import type { AppSetup, Press, Scenario } from './types';

const LONG_DRUG_NAME =
  'Paracetamol 500 mg film-coated tablet for adults and children over twelve years, sugar-free and gluten-free, in tamper-evident aluminium blister strips of ten tablets each';

const user = buildUser('client');

function addNearbyProviders(api: FakeApi): void {
  api.state.providers.push(...buildNearbyProviders());
}

function addHistory(api: FakeApi): void {
  api.state.favoriteProviderIds = ['doctor', 'pharmacy'];
  api.state.bookings = [buildAppointment({ state: 'completed' })];
}

function showProvider(category: Category, overrides: Partial<ProviderDetail>): AppSetup {
  return {
    user,
    route: ['ProviderDetail', { providerId: 'doctor' }],
    prepare(api) {
      const bookingKind = bookingKindByCategory[category] ?? undefined;
      const emptyProfile = { specialties: [], description: '', nextSlots: [], catalog: toPage([]) };
      api.state.providers = [buildDoctor({ category, bookingKind, ...emptyProfile, ...overrides })];
    },
  };
}

function typeSearchText(t: TFunction, text: string): Press {
  return { label: t('search.field'), text };
}

function typeDrugName(t: TFunction): Press {
  return { label: t('search.pharmacyField'), text: 'amoxicillin 500' };
}

const doctorSearch: AppSetup = {
  user,
  route: ['Search', { category: 'doctor' }],
  prepare: addNearbyProviders,
};
const drugSearch: AppSetup = {
  user,
  route: ['Search', { category: 'pharmacy' }],
  prepare: addNearbyProviders,
};

export const searchScenarios: Scenario[] = [
  { name: 'search/home', user, hasNetworkStates: true },
  {
    name: 'search/home-first-use',
    user,
    permissions: { location: 'denied' },
    prepare(api) {
      api.state.bookings = [];
    },
  },
  { name: 'search/home-returning', user, prepare: addHistory },
  { name: 'search/home-all-categories', user, listPresses: t => [t('search.home.more')] },
  {
    name: 'search/home-origin-sheet',
    user,
    storedState: { preferences: { searchOrigin: { kind: 'city', city: 'Wukro' } } },
    listPresses: () => ['Wukro'],
  },
  {
    name: 'search/providers',
    ...doctorSearch,
    listPresses: t => [typeSearchText(t, 'pediatric')],
    hasNetworkStates: true,
  },
  { name: 'search/providers-map', ...doctorSearch, listPresses: t => [t('search.results.map')] },
  {
    name: 'search/providers-similar',
    user,
    route: ['Search', { category: 'doctor' }],
    listPresses: t => [typeSearchText(t, 'selam')],
    prepare(api) {
      const similarDoctor = buildDoctor({ id: 'similar', name: 'Dr. Salem Nuru' });
      api.routes['GET /providers/search'] = ({ query }) =>
        toPage([
          toProviderSummary(buildDoctor(), query),
          { ...toProviderSummary(similarDoctor, query), isSimilarMatch: true },
        ]);
    },
  },
  { name: 'search/providers-empty', user, route: ['Search', { category: 'oxygen_plant' }] },
  {
    name: 'search/providers-city',
    ...doctorSearch,
    hasMap: false,
    storedState: { preferences: { searchOrigin: { kind: 'city', city: 'Addis Ababa' } } },
  },
  { name: 'search/location-denied', ...doctorSearch, permissions: { location: 'blocked' } },
  {
    name: 'search/location-areas',
    ...doctorSearch,
    permissions: { location: 'blocked' },
    listPresses: t => [t('location.area')],
  },
  { name: 'search/filter-sheet', ...doctorSearch, listPresses: t => [t('search.filters.title')] },
  {
    name: 'search/category-sheet',
    ...doctorSearch,
    route: ['Search'],
    listPresses: t => [t('search.filters.allServices')],
  },
  {
    name: 'search/radius-sheet',
    ...doctorSearch,
    listPresses: t => [t('common.distance', { distance: 10 })],
  },
  { name: 'search/drugs', ...drugSearch, listPresses: t => [typeDrugName(t), t('common.add')] },
  {
    name: 'search/drugs-replace-cart',
    ...drugSearch,
    storedState: { cart: buildCart() },
    listPresses: t => [typeDrugName(t), t('common.add')],
  },
  {
    name: 'search/drugs-map',
    ...drugSearch,
    listPresses: t => [typeDrugName(t), t('search.results.map')],
  },
  {
    name: 'search/drugs-sort-sheet',
    ...drugSearch,
    listPresses: t => [typeDrugName(t), t('common.add'), t('search.sort.closest')],
  },
  {
    name: 'search/drugs-and-providers',
    user,
    route: ['Search'],
    listPresses: t => [typeSearchText(t, 'am')],
  },
  {
    name: 'search/drugs-suggestions',
    user,
    route: ['Search'],
    listPresses: t => [typeSearchText(t, 'amoxacillin')],
    prepare(api) {
      api.state.drugSuggestions = ['Amoxicillin', 'Cloxacillin', 'Ampicillin'];
    },
  },
  {
    name: 'search/drugs-alternative',
    user,
    route: ['Search'],
    listPresses: t => [typeSearchText(t, 'panadol')],
    prepare(api) {
      const results = ['Panadol 500 mg tablet', LONG_DRUG_NAME].map((name, index) => ({
        provider: buildPharmacy(),
        item: buildDrug({ id: name, name, genericName: 'Paracetamol', prescriptionOnly: false }),
        isGenericAlternative: index > 0,
      }));
      api.routes['GET /drugs/search'] = (): DrugResultPage => ({
        ...toPage(results),
        suggestions: [],
      });
    },
  },
  {
    name: 'search/detail-doctor',
    user,
    route: ['ProviderDetail', { providerId: 'doctor' }],
    hasNetworkStates: true,
  },
  { name: 'search/detail-pharmacy', user, route: ['ProviderDetail', { providerId: 'pharmacy' }] },
  {
    name: 'search/detail-hospital',
    ...showProvider('hospital', {
      name: 'Sheger Specialized Mother and Child Teaching Hospital',
      specialties: ['gynecology', 'pediatrics', 'surgery'],
      schedules: [buildSchedule(), buildSchedule({ id: 'maternity', name: 'Maternity' })],
      catalog: toPage(
        [
          'Antenatal check',
          'Delivery',
          'Newborn screening',
          'Pediatric visit',
          'Ultrasound',
          'Vaccination',
        ].map(name => buildService({ id: name, name })),
      ),
    }),
  },
  { name: 'search/detail-ambulance', ...showProvider('ambulance', { name: 'Fetan Ambulance' }) },
  { name: 'search/detail-tourism', ...showProvider('tourism', { name: 'Abol Medical Travel' }) },
  { name: 'search/detail-taxi', ...showProvider('taxi', { name: 'Sheger Care Taxi' }) },
  {
    name: 'search/detail-own-business',
    user: buildUser('provider'),
    route: ['ProviderDetail', { providerId: 'doctor' }],
  },
  {
    name: 'search/detail-unavailable',
    user,
    route: ['ProviderDetail', { providerId: 'suspended' }],
  },
  {
    name: 'search/favorites',
    user,
    route: ['Favorites'],
    prepare: addHistory,
    hasNetworkStates: true,
  },
  { name: 'search/favorites-empty', user, route: ['Favorites'] },
];
