import { CommonActions, StackActions } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { navigationRef } from '../../routes/navigationRef';
import type { StackParams } from '../../routes/types';
import type { Notification } from '../../services/api';

type Target = { [Name in keyof StackParams]: [Name, StackParams[Name]?] }[keyof StackParams];

/** A reminder has a bookingId and no type. */
type NotificationLink = Partial<Pick<Notification, 'type' | 'bookingId' | 'slotStart'>>;

function selectBookingTarget(bookingId: string, { type, slotStart }: NotificationLink): Target {
  switch (type) {
    case 'message_received':
      return ['Messages', { bookingId }];
    case 'earlier_slot':
      return ['Reschedule', { bookingId, slotStart }];
    case 'ride_assigned':
    case 'ride_arrived':
    case 'ride_failed':
      return ['RideTracking', { bookingId }];
    default:
      return ['BookingDetail', { bookingId }];
  }
}

/** Lists the screens that show link's subject, the best one first. */
function listTargets(link: NotificationLink): Target[] {
  const { type, bookingId } = link;
  switch (type) {
    case 'job_cancelled':
      return [['DriverTabs', { screen: 'Jobs' }]];
    case 'application_submitted':
      return [['AdminTabs', { screen: 'Verification' }]];
    case 'report_submitted':
      return [['AdminTabs', { screen: 'Reports' }]];
    case 'application_approved':
    case 'application_rejected':
      return [['Application'], ['ProviderTabs'], ['DriverTabs']];
    case 'fleet_requested':
      return [['Fleet']];
    case 'fleet_confirmed':
    case 'fleet_removed':
      return [['FleetLink']];
    default:
      return bookingId
        ? [selectBookingTarget(bookingId, link), ['BookingDetail', { bookingId }]]
        : [];
  }
}

/** Only the routes of the user's gate are mounted. */
function findTarget(link: NotificationLink): Target {
  const routeNames = navigationRef.getRootState()?.routeNames ?? [];
  return listTargets(link).find(([name]) => routeNames.includes(name)) ?? ['Inbox'];
}

export function isNotificationTargetOpen(link: NotificationLink): boolean {
  const [name, params] = findTarget(link);
  const route = navigationRef.getCurrentRoute();
  return route?.name === name && hashKey([route.params]) === hashKey([params]);
}

export function openNotificationTarget(link: NotificationLink): void {
  const [name, params] = findTarget(link);
  if (name === navigationRef.getRootState()?.routes[0].name) {
    navigationRef.dispatch(CommonActions.navigate(name, params, { pop: true }));
  } else if (!isNotificationTargetOpen(link)) {
    // navigate would reuse an open screen of another booking, with its draft.
    navigationRef.dispatch(StackActions.push(name, params));
  }
}
