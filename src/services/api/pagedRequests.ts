import {
  getListBookingsQueryKey,
  getListFleetDriversQueryKey,
  getListJobsQueryKey,
  getListMyCatalogQueryKey,
  getListMyReportsQueryKey,
  getListMyReviewsQueryKey,
  getListPatientRecordsQueryKey,
  getListProviderReviewsQueryKey,
  listBookings,
  listFleetDrivers,
  listJobs,
  listMyCatalog,
  listMyReports,
  listMyReviews,
  listPatientRecords,
  listProviderReviews,
} from './generated/client';
import type {
  BookingPage,
  BookingTab,
  CatalogItemPage,
  FleetDriverPage,
  JobPage,
  ListMyCatalogParams,
  Party,
  PatientRecordPage,
  PublicReviewPage,
  ReportPage,
  ReviewPage,
} from './generated/client.schemas';
import type { PagedRequest } from './pagination';

// The lists that both a screen and OfflinePrefetcher request.

/** Larger than the default, so that the prefetched first page holds a small catalog whole. */
const CATALOG_PAGE_SIZE = 50;

export const fleetDriversRequest: PagedRequest<FleetDriverPage> = {
  queryKey: getListFleetDriversQueryKey(),
  fetchPage: (cursor, signal) => listFleetDrivers({ cursor }, undefined, signal),
};

export const ownReportsRequest: PagedRequest<ReportPage> = {
  queryKey: getListMyReportsQueryKey(),
  fetchPage: (cursor, signal) => listMyReports({ cursor }, undefined, signal),
};

export const ownReviewsRequest: PagedRequest<ReviewPage> = {
  queryKey: getListMyReviewsQueryKey(),
  fetchPage: (cursor, signal) => listMyReviews({ cursor }, undefined, signal),
};

export const pastJobsRequest: PagedRequest<JobPage> = {
  queryKey: getListJobsQueryKey({ tab: 'past' }),
  fetchPage: (cursor, signal) => listJobs({ tab: 'past', cursor }, undefined, signal),
};

export function createBookingsRequest(tab: BookingTab, party: Party): PagedRequest<BookingPage> {
  const params = { tab, as: party };
  return {
    queryKey: getListBookingsQueryKey(params),
    fetchPage: (cursor, signal) => listBookings({ ...params, cursor }, undefined, signal),
  };
}

export function createOwnCatalogRequest(
  filter: ListMyCatalogParams = {},
): PagedRequest<CatalogItemPage> {
  return {
    queryKey: getListMyCatalogQueryKey(filter),
    fetchPage: (cursor, signal) =>
      listMyCatalog({ ...filter, cursor, limit: CATALOG_PAGE_SIZE }, undefined, signal),
  };
}

export function createProviderReviewsRequest(providerId: string): PagedRequest<PublicReviewPage> {
  return {
    queryKey: getListProviderReviewsQueryKey(providerId),
    fetchPage: (cursor, signal) => listProviderReviews(providerId, { cursor }, undefined, signal),
  };
}

/** Without patientId, the records are the user's own. */
export function createRecordsRequest(patientId?: string): PagedRequest<PatientRecordPage> {
  return {
    queryKey: getListPatientRecordsQueryKey({ patientId }),
    fetchPage: (cursor, signal) => listPatientRecords({ patientId, cursor }, undefined, signal),
  };
}
