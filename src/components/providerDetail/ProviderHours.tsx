import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { ProviderDetail } from '../../services/api';
import { listBookableSchedules } from '../../utils/appointmentDraft';
import { getToday, toInstant } from '../../utils/calendar';
import { isAllDay } from '../../utils/schedules';
import { groupWeekdays, type WeekdayGroup } from '../../utils/weeklyHours';
import { AppText, Card, DetailRow, SectionHeader } from '../common';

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
  const formatIntervals = (formatTime: (instant: string) => string): string =>
    intervals
      .map(({ opens, closes }) =>
        [opens, closes].map(time => formatTime(toInstant(getToday(), time))).join(' – '),
      )
      .join('\n');
  return clock === 'ethiopian' ? (
    <DetailRow
      label={label}
      value={formatIntervals(formatEthiopianTime)}
      note={formatIntervals(format24HourTime)}
    />
  ) : (
    <DetailRow label={label} value={formatIntervals(format24HourTime)} />
  );
}
