import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenMap } from '../../hooks/useOpenMap';
import type { Job } from '../../services/api';
import { IconButton, Notice, Row, TitleBlock } from '../common';
import { CallButton } from '../ride/CallButton';
import { MapPanel } from '../ride/MapPanel';
import { RideStepper } from '../ride/RideStepper';
import { type RouteStop, RouteStops } from '../ride/RouteStops';
import { CollectBand } from './CollectBand';
import { AbandonJobButton, NextStepButton } from './JobActions';
import { getNextStop } from './jobStops';
import { useAreaLabels } from './useAreaLabels';

function toRouteStop(addressText: string | undefined, area: string): RouteStop {
  return addressText ? { title: addressText, subtitle: area } : { title: area };
}

export function ActiveJobPanel({ job, notices }: { job: Job; notices: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { pickupArea, dropArea } = useAreaLabels(job);
  const nextStop = getNextStop(job);
  const hasDestination = Boolean(job.drop?.text) || job.drop?.lat !== undefined;
  const otherRole = nextStop.contact === job.contact ? 'seller' : 'client';
  const otherContact = otherRole === 'seller' ? job.pickupContact : job.contact;
  return (
    <MapPanel footer={<NextStepButton key={job.state} job={job} />}>
      <NextStopRow job={job} />
      {notices}
      {job.patientCondition ? (
        <Notice tone="failed" icon={HeartPulse} message={job.patientCondition} />
      ) : null}
      {nextStop.isApproximate && <Notice tone="waiting" message={t('driver.job.approximate')} />}
      <RouteStops
        pickup={toRouteStop(job.pickup?.text, pickupArea)}
        drop={toRouteStop(
          hasDestination ? job.drop?.text : t('driver.job.noDestination'),
          dropArea,
        )}
      />
      <CollectBand fare={job.fare} amountToCollect={job.amountToCollect} />
      <RideStepper state={job.state} />
      {otherContact && (
        <Row>
          <TitleBlock
            preset="label"
            title={otherContact.name}
            subtitle={t(`driver.job.${otherRole}`)}
          />
          <CallButton {...otherContact} />
        </Row>
      )}
      <AbandonJobButton job={job} />
    </MapPanel>
  );
}

function NextStopRow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const openMap = useOpenMap();
  const { position, contact } = getNextStop(job);
  const purpose = t(`driver.purpose.${job.purpose}`);
  return (
    <Row $gap={8}>
      <TitleBlock
        preset="title"
        title={contact?.name ?? purpose}
        subtitle={`${job.reference} · ${purpose}`}
      />
      {contact && <CallButton {...contact} />}
      {position && (
        <IconButton
          icon={Navigation}
          color="onPrimary"
          fill="primary"
          label={t('driver.job.openInMaps')}
          onPress={() => openMap(position)}
        />
      )}
    </Row>
  );
}
