import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppointmentRow } from '../../components/booking/AppointmentRow';
import { CardSkeleton, Header, IconButton, PagedList, Screen } from '../../components/common';
import { AgendaHeader } from '../../components/schedule/AgendaHeader';
import { BlockedTimeRow } from '../../components/schedule/BlockedTimeRow';
import { isBlockedTime, useAgenda } from '../../hooks/useAgenda';
import { useListSchedules } from '../../services/api';
import { getToday } from '../../utils/calendar';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The tab stays mounted overnight, so today is read on each render.
  const [chosenDate, setChosenDate] = useState<string>();
  const date = chosenDate ?? getToday();
  const { query, entries } = useAgenda(date);
  const schedules = useListSchedules().data?.items;
  const namedSchedules = schedules && schedules.length > 1 ? schedules : [];
  const openEditor = (): void => navigation.navigate('SlotEditor');

  const empty = schedules?.every(({ hours }) => hours.length === 0)
    ? {
        icon: CalendarCog,
        title: t('schedule.noHoursTitle'),
        message: t('schedule.hours.missingForSlots'),
        action: { label: t('schedule.hours.set'), onPress: openEditor },
      }
    : {
        icon: CalendarCheck,
        title: t('schedule.emptyDayTitle'),
        action: { label: t('schedule.editHours'), onPress: openEditor },
      };
  return (
    <Screen
      isScrollable={false}
      query={query}
      header={
        <Header
          title={t('common.tabs.schedule')}
          action={
            <IconButton icon={Settings} label={t('schedule.editorTitle')} onPress={openEditor} />
          }
        />
      }
    >
      <PagedList
        query={query}
        data={entries}
        skeleton={<CardSkeleton bodyHeight={0} />}
        empty={empty}
        ListHeaderComponent={
          <AgendaHeader schedules={schedules ?? []} date={date} onDateChange={setChosenDate} />
        }
        renderItem={({ item }) =>
          isBlockedTime(item) ? (
            <BlockedTimeRow
              isDateImplied
              blockedTime={item}
              schedule={namedSchedules.find(({ id }) => id === item.scheduleId)}
            />
          ) : (
            <AppointmentRow booking={item} />
          )
        }
      />
    </Screen>
  );
}
