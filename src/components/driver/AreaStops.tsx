import type { ReactElement } from 'react';
import type { FleetJob, Job } from '../../services/api';
import { RouteStops } from '../ride/RouteStops';
import { useAreaLabels } from './useAreaLabels';

/** A ride's route for someone who may not see its addresses. */
export function AreaStops({ job }: { job: Job | FleetJob }): ReactElement {
  const { pickupArea, dropArea } = useAreaLabels(job);
  return <RouteStops pickup={{ title: pickupArea }} drop={{ title: dropArea }} />;
}
