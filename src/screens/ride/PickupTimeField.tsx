import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField, Field, Row, SegmentedControl } from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { getToday, toInstant, toLocalDate } from '../../utils/calendar';

const SUGGESTED_LEAD_MS = 45 * 60_000;

/** Suggests 45 min before the appointment or, when that has passed or there is none, 45 min from now. */
function suggestPickupTime(slotStart: string | null, now: number): string {
  const beforeSlot = slotStart ? Date.parse(slotStart) - SUGGESTED_LEAD_MS : now;
  return new Date(beforeSlot > now ? beforeSlot : now + SUGGESTED_LEAD_MS).toISOString();
}

interface PickupTimeFieldProps {
  slotStart: string | null;
  /** Undefined means now. */
  value: string | undefined;
  onChange(value: string | undefined): void;
}

export function PickupTimeField({
  slotStart,
  value,
  onChange,
}: PickupTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { format24HourTime } = useFormatter();
  return (
    <>
      <Field label={t('ride.request.when')}>
        <SegmentedControl
          options={[
            { value: false, label: t('ride.request.now') },
            { value: true, label: t('ride.request.later') },
          ]}
          value={value !== undefined}
          onChange={isLater =>
            onChange(isLater ? (value ?? suggestPickupTime(slotStart, Date.now())) : undefined)
          }
        />
      </Field>
      {value !== undefined && (
        <Row $align="stretch" $gap={8}>
          <DateTimeField
            isPaired
            mode="date"
            label={t('ride.request.date')}
            minimumDate={getToday()}
            value={toLocalDate(value)}
            onChange={date => onChange(toInstant(date, format24HourTime(value)))}
          />
          <DateTimeField
            isPaired
            mode="time"
            label={t('ride.request.time')}
            value={format24HourTime(value)}
            onChange={time => onChange(toInstant(toLocalDate(value), time))}
          />
        </Row>
      )}
    </>
  );
}
