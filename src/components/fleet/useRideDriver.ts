import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import {
  type FleetDriver,
  type FleetDriverPage,
  getListFleetDriversQueryKey,
  useListFleetDrivers,
} from '../../services/api';
import { toPagedQueryKey } from '../../services/api/queryClient';
import type { QueryState } from '../common';

/** Reads the fleet's driver of a running ride. The fleet list's copy shows at once. */
export function useRideDriver(rideId: string): {
  driver?: FleetDriver;
  query: QueryState<FleetDriverPage>;
} {
  const findDriver = (page?: FleetDriverPage): FleetDriver | undefined =>
    page?.items.find(({ job }) => job?.rideId === rideId);
  const list = useQueryClient().getQueryState<InfiniteData<FleetDriverPage>>(
    toPagedQueryKey(getListFleetDriversQueryKey()),
  );
  const query = useListFleetDrivers(
    { rideId },
    {
      query: {
        initialData: list?.data?.pages.find(findDriver),
        initialDataUpdatedAt: list?.dataUpdatedAt,
      },
    },
  );
  return { driver: findDriver(query.data), query };
}
