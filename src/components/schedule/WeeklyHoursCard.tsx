import type { TFunction } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../hooks/useFormatter';
import type { OpeningHours } from '../../services/api';
import { colors, sizes } from '../../styles/theme';
import {
  endsNextDay,
  formatEthiopianInterval,
  formatInterval,
  type Interval,
  isAllDay,
  listDayIntervals,
  WEEKDAYS,
} from '../../utils/schedules';
import { AppText, Card, Divider, Row, Skeleton, SkeletonBlock, Stack, Touchable } from '../common';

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
            <DayHours
              weekdayName={weekdayNames[weekday]}
              intervals={listDayIntervals(hours, weekday)}
            />
            <ChevronRight size={20} color={colors.textSecondary} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

export function WeeklyHoursSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card style={styles.card}>
        {WEEKDAYS.map(weekday => (
          <Row key={weekday} $spread style={styles.row}>
            <SkeletonBlock $height={14} $width="25%" />
            <SkeletonBlock $height={14} $width="35%" />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

interface DayHoursProps {
  weekdayName: string;
  intervals: Interval[];
}

function DayHours({ weekdayName, intervals }: DayHoursProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isClosed = intervals.length === 0;
  const ranges = intervals.map(interval => describeInterval(interval, t));
  if (formatter.clock !== 'ethiopian' || isClosed || isAllDay(intervals[0])) {
    return (
      <Row $fill $spread $gap={8}>
        <AppText preset="label">{weekdayName}</AppText>
        <AppText align="right" color={isClosed ? 'textSecondary' : 'text'}>
          {isClosed ? t('schedule.hours.closed') : ranges.join('\n')}
        </AppText>
      </Row>
    );
  }
  // A range on the Ethiopian clock is too long to fit beside weekdayName.
  return (
    <Stack $fill $gap={0}>
      <AppText preset="label">{weekdayName}</AppText>
      <AppText>
        {intervals.map(interval => formatEthiopianInterval(formatter, interval)).join('\n')}
      </AppText>
      <AppText preset="caption" color="textSecondary">
        {ranges.join(', ')}
      </AppText>
    </Stack>
  );
}

function describeInterval(interval: Interval, t: TFunction): string {
  if (isAllDay(interval)) {
    return t('schedule.hours.allDay');
  }
  const range = formatInterval(interval);
  return endsNextDay(interval) ? t('schedule.hours.untilNextDay', { range }) : range;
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
