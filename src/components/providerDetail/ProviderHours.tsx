import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { Schedule } from '../../services/api';
import { getToday, toInstant } from '../../utils/calendar';
import { groupWeekdays, type WeekdayGroup } from '../../utils/weeklyHours';
import { AppText, Card, DetailRow, SectionHeader } from '../common';

/** One card per schedule that has hours. */
export function ProviderHours({ schedules }: { schedules: Schedule[] }): ReactElement | null {
  const { t } = useTranslation();
  const schedulesWithHours = schedules.filter(schedule => schedule.hours.length > 0);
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

function HoursRow({ firstWeekday, lastWeekday, ranges }: WeekdayGroup): ReactElement {
  const { t } = useTranslation();
  const { clock, format24HourTime, formatEthiopianTime } = useFormatter();
  const weekdayNames = t('date.weekdays', { returnObjects: true });
  const label = [...new Set([weekdayNames[firstWeekday], weekdayNames[lastWeekday]])].join(' – ');
  if (ranges.length === 0) {
    return <DetailRow label={label} value={t('search.openState.closed')} />;
  }
  if (ranges[0].opens === '00:00' && ranges[0].closes === '00:00') {
    return <DetailRow label={label} value={t('search.openState.always')} />;
  }
  const formatRanges = (formatTime: (instant: string) => string): string =>
    ranges
      .map(({ opens, closes }) =>
        [opens, closes].map(time => formatTime(toInstant(getToday(), time))).join(' – '),
      )
      .join('\n');
  return clock === 'ethiopian' ? (
    <DetailRow
      label={label}
      value={formatRanges(formatEthiopianTime)}
      note={formatRanges(format24HourTime)}
    />
  ) : (
    <DetailRow label={label} value={formatRanges(format24HourTime)} />
  );
}
