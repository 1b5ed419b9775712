import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../contexts/RuntimeContext';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/theme';
import { MAX_FONT_SCALE } from '../../styles/typography';
import { addDays } from '../../utils/calendar';
import { AppText, IconButton, Row } from '../common';
import { DayCell } from './DayCell';

const MIN_CELL_WIDTH = 52;
const CELL_GAP = 6;

interface DayStripProps {
  firstDate: string;
  lastDate: string;
  value: string;
  onChange(date: string): void;
  isDisabled?(date: string): boolean;
}

function listDates(firstDate: string, lastDate: string): string[] {
  const dates = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

/** Fits a whole number of cells between the screen's gutters. itemWidth is a cell and its gap. */
function useStripLayout(): { visibleCount: number; itemWidth: number } {
  const { width, fontScale } = useWindowDimensions();
  const stripWidth = width - 2 * spacing.gutter + CELL_GAP;
  const minItemWidth = MIN_CELL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) + CELL_GAP;
  const visibleCount = Math.floor(stripWidth / minItemWidth);
  return { visibleCount, itemWidth: stripWidth / visibleCount };
}

/** A month title and a scrolling row of dates in both calendars, with a button that jumps to a date. */
export function DayStrip({
  firstDate,
  lastDate,
  value,
  onChange,
  isDisabled,
}: DayStripProps): ReactElement {
  const { visibleCount, itemWidth } = useStripLayout();
  const dates = useMemo(() => listDates(firstDate, lastDate), [firstDate, lastDate]);
  const centredIndex = dates.indexOf(value) - Math.floor(visibleCount / 2);
  const scrollIndex = Math.max(0, Math.min(centredIndex, dates.length - visibleCount));
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(scrollIndex);
  const visibleDates = dates.slice(firstVisibleIndex, firstVisibleIndex + visibleCount);

  const list = useRef<FlatList<string>>(null);
  // A tapped date is visible already, and must stay under the finger.
  const revealValue = useEffectEvent(() => {
    if (!visibleDates.includes(value)) {
      list.current?.scrollToIndex({ index: scrollIndex, animated: false });
    }
  });
  useEffect(() => revealValue(), [value]);

  return (
    <View>
      <Row $spread style={styles.titleRow}>
        <MonthTitle date={visibleDates.includes(value) ? value : (visibleDates[0] ?? lastDate)} />
        <DateJumpButton
          firstDate={firstDate}
          lastDate={lastDate}
          value={value}
          onChange={onChange}
        />
      </Row>
      <FlatList
        ref={list}
        horizontal
        role="radiogroup"
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        data={dates}
        keyExtractor={date => date}
        initialScrollIndex={scrollIndex}
        windowSize={5}
        getItemLayout={(_dates, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
        onScroll={({ nativeEvent }) =>
          setFirstVisibleIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / itemWidth)))
        }
        renderItem={({ item: date }) => (
          <View style={{ width: itemWidth }}>
            <DayCell
              date={date}
              width={itemWidth - CELL_GAP}
              isSelected={date === value}
              isDisabled={isDisabled?.(date) ?? false}
              onSelect={onChange}
            />
          </View>
        )}
      />
    </View>
  );
}

function MonthTitle({ date }: { date: string }): ReactElement {
  const formatter = useFormatter();
  return (
    <Row accessible role="heading" $fill $wrap $gap={4}>
      <AppText preset="heading">{formatter.formatMonthAndYear(date)}</AppText>
      <AppText color="textSecondary">
        · {formatter.formatMonthAndYear(date, formatter.otherCalendar)}
      </AppText>
    </Row>
  );
}

function DateJumpButton({ firstDate, lastDate, value, onChange }: DayStripProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <IconButton
        icon={CalendarDays}
        label={t('appointment.jumpToDate')}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        isOpen={isOpen}
        mode="date"
        value={value}
        minimumDate={firstDate}
        maximumDate={lastDate}
        onCancel={() => setIsOpen(false)}
        onConfirm={date => {
          setIsOpen(false);
          onChange(date);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins keep the button's 44 dp target from widening the gaps around the title.
  titleRow: { marginTop: -8, marginRight: -10 },
  list: { marginRight: -CELL_GAP },
});
