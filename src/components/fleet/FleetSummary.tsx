import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FleetCounts } from '../../services/api';
import { tones } from '../../styles/theme';
import { AppText, Card, Row, Stack } from '../common';
import { toneByFleetStatus } from './fleetStatus';

const COUNTED_STATUSES = ['onJob', 'online', 'offline'] as const;

export function FleetSummary({ counts }: { counts: FleetCounts }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row $align="flex-start" $gap={8}>
        {COUNTED_STATUSES.map(status => (
          <Stack accessible key={status} $fill $gap={0}>
            <AppText
              preset="title"
              align="center"
              style={{ color: tones[toneByFleetStatus[status]].text }}
            >
              {counts[status]}
            </AppText>
            <AppText preset="caption" color="textSecondary" align="center">
              {t(`driver.fleet.status.${status}`)}
            </AppText>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}
