import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Banknote from 'lucide-react-native/icons/banknote';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CarFront from 'lucide-react-native/icons/car-front';
import Flag from 'lucide-react-native/icons/flag';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Heart from 'lucide-react-native/icons/heart';
import Languages from 'lucide-react-native/icons/languages';
import Link from 'lucide-react-native/icons/link';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { Category, User } from '../../services/api';
import { bookingKindByCategory, isFleetOperator } from '../../utils/categories';

/** The stack routes that the Profile menu opens. Their titles are under `profile.menu`. */
export const iconByMenuRoute = {
  Account: UserRound,
  Addresses: MapPin,
  AuditLog: ScrollText,
  BusinessReviews: MessageSquareText,
  ClientTabs: ShoppingBag,
  EditDriver: CarFront,
  EditProvider: Store,
  FamilyMembers: UsersRound,
  FamilyRecords: FolderHeart,
  FareSettings: Banknote,
  Favorites: Heart,
  Fleet: CarFront,
  FleetLink: Link,
  Inbox: Bell,
  MyReports: Flag,
  MyReviews: Star,
  Preferences: Languages,
  Privacy: ShieldCheck,
  ProviderBookings: CalendarDays,
  ReminderSettings: AlarmClock,
};

export type MenuRoute = keyof typeof iconByMenuRoute;

interface MenuSection {
  name: 'health' | 'business' | 'buying' | 'driving' | 'administration' | 'activity' | 'settings';
  routes: MenuRoute[];
}

export const settingsRoutes: MenuRoute[] = ['Account', 'Preferences', 'Privacy'];

const clientRecordRoutes: MenuRoute[] = [
  'FamilyMembers',
  'FamilyRecords',
  'Favorites',
  'Addresses',
];

const activitySection: MenuSection = {
  name: 'activity',
  routes: ['Inbox', 'ReminderSettings', 'MyReviews', 'MyReports'],
};

export function listMenuSections(user: User): MenuSection[] {
  return [...listRoleSections(user), { name: 'settings', routes: settingsRoutes }];
}

function listRoleSections({ role, provider }: User): MenuSection[] {
  switch (role) {
    case 'client':
      return [{ name: 'health', routes: clientRecordRoutes }, activitySection];
    case 'provider':
      return [
        { name: 'business', routes: provider ? listBusinessRoutes(provider.category) : [] },
        { name: 'buying', routes: ['ClientTabs', ...clientRecordRoutes] },
        activitySection,
      ];
    case 'driver':
      return [{ name: 'driving', routes: ['EditDriver', 'FleetLink', 'Inbox'] }];
    case 'admin':
      return [{ name: 'administration', routes: ['FareSettings', 'AuditLog', 'Inbox'] }];
  }
}

/** A taxi fleet takes no bookings, and an operator has its fleet in a tab. */
function listBusinessRoutes(category: Category): MenuRoute[] {
  const routes: MenuRoute[] = ['EditProvider'];
  if (bookingKindByCategory[category]) {
    routes.push('ProviderBookings', 'BusinessReviews');
  }
  if (!isFleetOperator(category)) {
    routes.push('Fleet');
  }
  return routes;
}
