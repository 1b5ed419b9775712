import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { OpeningHours } from '../../services/api';
import { colors, sizes } from '../../styles/theme';
import { getToday, toInstant } from '../../utils/calendar';
import {
  endsNextDay,
  type Interval,
  isAllDay,
  listDayIntervals,
  WEEKDAYS,
} from '../../utils/schedules';
import { AppText, Card, Divider, Stack, Touchable } from '../common';

interface WeeklyHoursCardProps {
  hours: OpeningHours[];
  onEditDay(weekday: number): void;
}

export function WeeklyHoursCard({ hours, onEditDay }: WeeklyHoursCardProps): ReactElement {
  const { t } = useTranslation();
  const weekdayNames = t('date.weekdays', { returnObjects: true });
  return (
    <Card style={styles.card}>
      {WEEKDAYS.map((weekday, index) => (
        <Fragment key={weekday}>
          {index > 0 && <Divider />}
          <Touchable onPress={() => onEditDay(weekday)} style={styles.row}>
            <AppText preset="label">{weekdayNames[weekday]}</AppText>
            <Stack $fill $gap={0} $align="flex-end">
              <DayHours intervals={listDayIntervals(hours, weekday)} />
            </Stack>
            <ChevronRight size={20} color={colors.textSecondary} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

function DayHours({ intervals }: { intervals: Interval[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (intervals.length === 0) {
    return <AppText color="textSecondary">{t('schedule.hours.closed')}</AppText>;
  }
  if (isAllDay(intervals[0])) {
    return <AppText>{t('schedule.hours.allDay')}</AppText>;
  }
  const ranges = intervals.map(interval => {
    const range = `${interval.opens} – ${interval.closes}`;
    return endsNextDay(interval) ? t('schedule.hours.untilNextDay', { range }) : range;
  });
  if (formatter.clock !== 'ethiopian') {
    return <AppText align="right">{ranges.join('\n')}</AppText>;
  }
  const formatTime = (time: string): string =>
    formatter.formatEthiopianTime(toInstant(getToday(), time));
  return (
    <>
      <AppText align="right">
        {intervals
          .map(({ opens, closes }) => `${formatTime(opens)} – ${formatTime(closes)}`)
          .join('\n')}
      </AppText>
      <AppText preset="caption" color="textSecondary" align="right">
        {ranges.join(', ')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: sizes.control,
    paddingVertical: 6,
  },
});
