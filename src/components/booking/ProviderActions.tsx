import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Booking, type BookingAction, changeBookingState } from '../../services/api';
import { nounByKind } from '../../utils/bookingText';
import { Row } from '../common';
import { QuoteButton } from '../tourism/QuoteButton';
import { AnswerButtons } from './AnswerButtons';
import { BookingWriteButton } from './BookingWriteButton';
import { RefusalButton } from './RefusalButton';
import { StartButton } from './StartButton';

const PROGRESS_ACTIONS: BookingAction[] = ['quote', 'no_show', 'start', 'complete'];

function allowsAnyAction({ allowedActions }: Booking, actions: BookingAction[]): boolean {
  return actions.some(action => allowedActions.includes(action));
}

export function hasProviderActions(booking: Booking): boolean {
  return allowsAnyAction(booking, [...PROGRESS_ACTIONS, 'reject', 'cancel']);
}

export function ProviderActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  if (booking.state === 'requested') {
    return <AnswerButtons booking={booking} />;
  }
  return (
    <>
      {allowsAnyAction(booking, PROGRESS_ACTIONS) && <ProgressButtons booking={booking} />}
      {booking.allowedActions.includes('cancel') && (
        <RefusalButton
          booking={booking}
          state="cancelled"
          isCompact
          variant="dangerText"
          label={t(`booking.cancel.${nounByKind[booking.kind]}`)}
        />
      )}
    </>
  );
}

function ProgressButtons({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { id, allowedActions } = booking;
  return (
    <Row $gap={8}>
      {allowedActions.includes('quote') && <QuoteButton booking={booking} flex={3} />}
      {allowedActions.includes('no_show') && (
        <BookingWriteButton
          flex={2}
          variant="outline"
          label={t('booking.action.noShow')}
          sendRequest={() => changeBookingState(id, { state: 'no_show' })}
          confirmation={{
            title: t('booking.confirm.noShowTitle'),
            message: t('booking.confirm.noShowMessage'),
            confirmLabel: t('booking.action.noShow'),
            isDestructive: true,
          }}
        />
      )}
      {allowedActions.includes('start') && <StartButton booking={booking} flex={3} />}
      {allowedActions.includes('complete') && (
        <BookingWriteButton
          flex={3}
          label={t('booking.action.complete')}
          sendRequest={() => changeBookingState(id, { state: 'completed' })}
        />
      )}
    </Row>
  );
}
