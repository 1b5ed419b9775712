import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { BookingTab } from '../services/api';
import type { AdminParams } from './groups/admin';
import type { ApplicantParams } from './groups/applicant';
import type { AppointmentParams } from './groups/appointment';
import type { AuthParams } from './groups/auth';
import type { BookingParams } from './groups/booking';
import type { BusinessProfileParams } from './groups/businessProfile';
import type { CatalogParams } from './groups/catalog';
import type { FleetParams } from './groups/fleet';
import type { MessagingParams } from './groups/messaging';
import type { OrderParams } from './groups/order';
import type { ProfileParams } from './groups/profile';
import type { RideParams } from './groups/ride';
import type { ScheduleParams } from './groups/schedule';
import type { SearchParams } from './groups/search';
import type { SuspensionParams } from './groups/suspension';

export type ClientTabParams = Record<'Home' | 'Cart' | 'Profile' | 'Business', undefined> & {
  Bookings: { tab: BookingTab } | undefined;
};
export type ProviderTabParams = Record<
  'Requests' | 'Schedule' | 'Catalog' | 'Fleet' | 'Profile',
  undefined
>;
export type DriverTabParams = Record<'Jobs' | 'History' | 'Profile', undefined>;
export type AdminTabParams = Record<
  'Verification' | 'Reports' | 'Accounts' | 'Settings',
  undefined
>;

type TabNavigatorParams = {
  ClientTabs: NavigatorScreenParams<ClientTabParams> | undefined;
  ProviderTabs: NavigatorScreenParams<ProviderTabParams> | undefined;
  DriverTabs: NavigatorScreenParams<DriverTabParams> | undefined;
  AdminTabs: NavigatorScreenParams<AdminTabParams> | undefined;
};

export type StackParams = TabNavigatorParams &
  AdminParams &
  ApplicantParams &
  AppointmentParams &
  AuthParams &
  BookingParams &
  BusinessProfileParams &
  CatalogParams &
  FleetParams &
  MessagingParams &
  OrderParams &
  ProfileParams &
  RideParams &
  ScheduleParams &
  SearchParams &
  SuspensionParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** The stack screens of one area, by route name. */
export type ScreenGroup<Params> = {
  [Name in keyof Params & keyof StackParams]: ComponentType<ScreenProps<Name>>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
