import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, QueryContent, Screen } from '../../components/common';
import { AddScheduleRow } from '../../components/schedule/AddScheduleRow';
import { BlockedTimesSection } from '../../components/schedule/BlockedTimesSection';
import { ScheduleSelector } from '../../components/schedule/ScheduleSelector';
import { SlotSettings } from '../../components/schedule/SlotSettings';
import { WeeklyHoursSkeleton } from '../../components/schedule/WeeklyHoursCard';
import { WeeklyHoursSection } from '../../components/schedule/WeeklyHoursSection';
import { useOwnProvider } from '../../contexts/UserContext';
import { type SchedulePage, useListSchedules } from '../../services/api';
import { bookingKindByCategory } from '../../utils/categories';

/** Each change is saved from its own sheet. A provider that takes no appointments edits only its hours. */
export function SlotEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const hasSlots = bookingKindByCategory[useOwnProvider().category] === 'appointment';
  const query = useListSchedules();
  const [selectedId, setSelectedId] = useState<string>();

  function renderSections({ items: schedules }: SchedulePage): ReactElement {
    const schedule = schedules.find(({ id }) => id === selectedId) ?? schedules[0];
    return (
      <>
        {schedules.length > 1 && (
          <ScheduleSelector schedules={schedules} selected={schedule} onSelect={setSelectedId} />
        )}
        <WeeklyHoursSection schedule={schedule} hasSlots={hasSlots} />
        {hasSlots && (
          <>
            <SlotSettings schedule={schedule} />
            <AddScheduleRow onAdded={setSelectedId} />
            <BlockedTimesSection schedule={schedule} />
          </>
        )}
      </>
    );
  }

  return (
    // The key scrolls to the top when a schedule is added.
    <Screen
      key={selectedId}
      header={<Header title={t(hasSlots ? 'schedule.editorTitle' : 'schedule.hoursTitle')} />}
      query={query}
    >
      <QueryContent query={query} skeleton={<WeeklyHoursSkeleton />}>
        {renderSections}
      </QueryContent>
    </Screen>
  );
}
