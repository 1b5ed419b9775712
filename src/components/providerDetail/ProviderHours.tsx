import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { ProviderDetail } from '../../services/api';
import { listBookableSchedules } from '../../utils/appointmentDraft';
import {
  formatEthiopianInterval,
  formatInterval,
  getScheduleName,
  isAllDay,
} from '../../utils/schedules';
import { groupWeekdays, type WeekdayGroup } from '../../utils/weeklyHours';
import { AppText, Card, DetailRow, Divider, SectionHeader, Stack } from '../common';

/** One card per schedule that has hours. */
export function ProviderHours({ provider }: { provider: ProviderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const schedulesWithHours = listBookableSchedules(provider);
  if (schedulesWithHours.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('search.detail.hours')} />
      {schedulesWithHours.map(schedule => (
        <Card key={schedule.id}>
          {schedulesWithHours.length > 1 && (
            <AppText preset="button" color="primary">
              {getScheduleName(schedule)}
            </AppText>
          )}
          {groupWeekdays(schedule.hours).map((group, index) => (
            <Fragment key={group.firstWeekday}>
              {index > 0 && <Divider />}
              <HoursRow {...group} />
            </Fragment>
          ))}
        </Card>
      ))}
    </>
  );
}

function HoursRow({ firstWeekday, lastWeekday, intervals }: WeekdayGroup): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const weekdayNames = t('date.weekdays', { returnObjects: true });
  const label = [...new Set([weekdayNames[firstWeekday], weekdayNames[lastWeekday]])].join(' – ');
  if (intervals.length === 0) {
    return <DetailRow label={label} value={t('search.openState.closed')} />;
  }
  if (intervals.some(isAllDay)) {
    return <DetailRow label={label} value={t('search.openState.always')} />;
  }
  if (formatter.clock !== 'ethiopian') {
    const lines = intervals.map(formatInterval);
    return <DetailRow label={label} value={lines.join('\n')} />;
  }
  // A range on the Ethiopian clock needs the card's full width.
  return (
    <Stack accessible $gap={4}>
      <AppText color="textSecondary">{label}</AppText>
      {intervals.map(interval => (
        <Stack key={interval.opens} $gap={0}>
          <AppText preset="label">{formatEthiopianInterval(formatter, interval)}</AppText>
          <AppText preset="caption" color="textSecondary">
            ({formatInterval(interval)})
          </AppText>
        </Stack>
      ))}
    </Stack>
  );
}
