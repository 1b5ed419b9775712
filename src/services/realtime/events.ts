import type {
  AccountUpdatedEvent,
  BookingUpdatedEvent,
  EventType,
  FleetUpdatedEvent,
  JobOfferedEvent,
  JobUpdatedEvent,
  MessageNewEvent,
  NotificationNewEvent,
  RelayUpdatedEvent,
  RideUpdatedEvent,
} from '../api';

export interface EventData {
  'account:updated': AccountUpdatedEvent;
  'booking:updated': BookingUpdatedEvent;
  'fleet:updated': FleetUpdatedEvent;
  'job:offered': JobOfferedEvent;
  'job:updated': JobUpdatedEvent;
  'message:new': MessageNewEvent;
  'notification:new': NotificationNewEvent;
  'relay:updated': RelayUpdatedEvent;
  'ride:updated': RideUpdatedEvent;
}

export type RealtimeEvent = {
  [Type in EventType]: { type: Type; data: EventData[Type] };
}[EventType];
