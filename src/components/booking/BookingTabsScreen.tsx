import Activity from 'lucide-react-native/icons/activity';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingList } from '../../hooks/useBookingList';
import { type Booking, type BookingPage, BookingTab, type Party } from '../../services/api';
import { Header, type LabeledAction, PagedList, Screen, TopTabs } from '../common';
import { BookingCard } from './BookingCard';

const iconByTab = { upcoming: CalendarDays, active: Activity, past: CalendarCheck };

interface BookingTabsScreenProps {
  title: string;
  party: Party;
  tab: BookingTab;
  onTabChange(tab: BookingTab): void;
  emptyAction?: LabeledAction;
}

function renderBooking({ item }: { item: Booking }): ReactElement {
  return <BookingCard booking={item} />;
}

/** Returns " (2)", or " (20+)" when more pages follow. It is empty without bookings. */
function formatCountSuffix(firstPage?: BookingPage): string {
  return firstPage?.items.length
    ? ` (${firstPage.items.length}${firstPage.nextCursor ? '+' : ''})`
    : '';
}

/** One party's bookings under Upcoming, Active and Past. */
export function BookingTabsScreen({
  title,
  party,
  tab,
  onTabChange,
  emptyAction,
}: BookingTabsScreenProps): ReactElement {
  const { t } = useTranslation();
  // All three tabs load at once, so that each is readable offline without an earlier visit.
  const queryByTab = {
    upcoming: useBookingList('upcoming', party),
    active: useBookingList('active', party),
    past: useBookingList('past', party),
  };
  // The count shows where a booking went when it left Upcoming.
  const activeSuffix = formatCountSuffix(queryByTab.active.data?.pages[0]);
  const options = Object.values(BookingTab).map(value => ({
    value,
    label: t(`booking.tab.${value}`) + (value === 'active' ? activeSuffix : ''),
  }));
  const header = (
    <Header title={title}>
      <TopTabs<BookingTab> options={options} value={tab} onChange={onTabChange} />
    </Header>
  );
  return (
    <Screen header={header} query={queryByTab[tab]} isScrollable={false}>
      <PagedList
        key={tab}
        query={queryByTab[tab]}
        renderItem={renderBooking}
        empty={{
          icon: iconByTab[tab],
          title: t(`booking.empty.${tab}.title`),
          message: t(`booking.empty.${tab}.message`),
          action: emptyAction,
        }}
      />
    </Screen>
  );
}
