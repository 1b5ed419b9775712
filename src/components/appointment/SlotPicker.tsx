import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCallPhone } from '../../hooks/useCallPhone';
import { useFormatter } from '../../hooks/useFormatter';
import type { FreeSlotsQuery } from '../../hooks/useFreeSlots';
import { addDays, getToday, toLocalDate } from '../../utils/calendar';
import { BOOKABLE_DAY_COUNT, findClosestFreeDate, type SlotStartsByDate } from '../../utils/slots';
import { AppText, Button, Card, QueryContent, Skeleton, SkeletonBlock, StateView } from '../common';
import { DayStrip } from './DayStrip';
import { SlotBand } from './SlotBand';
import { SlotGrid } from './SlotGrid';

interface SlotPickerProps {
  query: FreeSlotsQuery;
  /** Offered when no day has a free slot. */
  providerPhone: string;
  value: string | undefined;
  /** Without a value, the picker opens on this slot's day, or else on the first free day. */
  previousValue?: string;
  /** Receives undefined when the user opens another day, so that value is never out of view. */
  onChange(slotStart: string | undefined): void;
}

const skeleton = (
  <Skeleton>
    <SkeletonBlock $height={24} $width="55%" />
    <SkeletonBlock $height={78} />
    <SkeletonBlock $height={240} />
  </Skeleton>
);

export function SlotPicker({
  query,
  providerPhone,
  value,
  previousValue,
  onChange,
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const callPhone = useCallPhone();
  const initialSlot = value ?? previousValue;
  const [chosenDate, setChosenDate] = useState(initialSlot && toLocalDate(initialSlot));
  const today = getToday();

  function selectDate(date: string): void {
    setChosenDate(date);
    if (value && toLocalDate(value) !== date) {
      onChange(undefined);
    }
  }

  function renderSlots(startsByDate: SlotStartsByDate): ReactElement {
    const date = chosenDate ?? Object.keys(startsByDate)[0];
    const closestFreeDate = findClosestFreeDate(startsByDate, date);
    if (!closestFreeDate) {
      return (
        <StateView
          icon={CalendarX}
          title={t('appointment.noSlots.title')}
          message={t('appointment.noSlots.message', { dayCount: BOOKABLE_DAY_COUNT })}
          action={{ label: t('common.call'), onPress: () => callPhone(providerPhone) }}
        />
      );
    }
    const slotStarts = startsByDate[date];
    return (
      <>
        <DayStrip
          firstDate={today}
          lastDate={addDays(today, BOOKABLE_DAY_COUNT)}
          value={date}
          onChange={selectDate}
          isDisabled={candidate => !startsByDate[candidate]}
        />
        {slotStarts ? (
          <SlotGrid slotStarts={slotStarts} value={value} onChange={onChange} />
        ) : (
          <EmptyDay closestFreeDate={closestFreeDate} onSelect={selectDate} />
        )}
        {value ? <SlotBand slotStart={value} /> : null}
      </>
    );
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {renderSlots}
    </QueryContent>
  );
}

function EmptyDay({
  closestFreeDate,
  onSelect,
}: {
  closestFreeDate: string;
  onSelect(date: string): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <AppText color="textSecondary" align="center">
        {t('appointment.emptyDay')}
      </AppText>
      <Button
        isCompact
        variant="outline"
        label={t('appointment.closestFreeDay', { date: formatter.formatDate(closestFreeDate) })}
        onPress={() => onSelect(closestFreeDate)}
      />
    </Card>
  );
}
