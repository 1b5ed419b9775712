import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { ProviderDetail } from '../../services/api';
import { listBookableSchedules } from '../../utils/appointmentDraft';
import { getToday, toInstant } from '../../utils/calendar';
import { type Interval, isAllDay } from '../../utils/schedules';
import { groupWeekdays, type WeekdayGroup } from '../../utils/weeklyHours';
import { AppText, Card, DetailRow, Row, SectionHeader, Stack } from '../common';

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
          {schedule.name ? (
            <AppText preset="button" color="primary">
              {schedule.name}
            </AppText>
          ) : null}
          {groupWeekdays(schedule.hours).map(group => (
            <HoursRow key={group.firstWeekday} {...group} />
          ))}
        </Card>
      ))}
    </>
  );
}

function formatInterval(
  { opens, closes }: Interval,
  formatTime: (instant: string) => string,
): string {
  return [opens, closes].map(time => formatTime(toInstant(getToday(), time))).join(' – ');
}

function HoursRow({ firstWeekday, lastWeekday, intervals }: WeekdayGroup): ReactElement {
  const { t } = useTranslation();
  const { clock, format24HourTime, formatEthiopianTime } = useFormatter();
  const weekdayNames = t('date.weekdays', { returnObjects: true });
  const label = [...new Set([weekdayNames[firstWeekday], weekdayNames[lastWeekday]])].join(' – ');
  if (intervals.length === 0) {
    return <DetailRow label={label} value={t('search.openState.closed')} />;
  }
  if (intervals.some(isAllDay)) {
    return <DetailRow label={label} value={t('search.openState.always')} />;
  }
  if (clock !== 'ethiopian') {
    const lines = intervals.map(interval => formatInterval(interval, format24HourTime));
    return <DetailRow label={label} value={lines.join('\n')} />;
  }
  // A range on the Ethiopian clock is too long to fit beside the weekdays.
  return (
    <Stack accessible $gap={2}>
      <AppText color="textSecondary">{label}</AppText>
      {intervals.map(interval => (
        <Row key={interval.opens} $spread $wrap $gap={2}>
          <AppText preset="label">{formatInterval(interval, formatEthiopianTime)}</AppText>
          <AppText preset="caption" color="textSecondary">
            {formatInterval(interval, format24HourTime)}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}
