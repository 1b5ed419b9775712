import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schedule } from '../../services/api';
import { getToday } from '../../utils/calendar';
import { SectionHeader } from '../common';
import { BlockTimeSheet } from './BlockTimeSheet';

interface BlockTimeHeaderProps {
  title: string;
  schedules: Schedule[];
  date: string;
}

/** A section header whose action blocks a time on date. A past date has no action. */
export function BlockTimeHeader({ title, schedules, date }: BlockTimeHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canBlock = schedules.length > 0 && date >= getToday();
  const action = { label: t('schedule.blocks.add'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <SectionHeader title={title} action={canBlock ? action : undefined} />
      {isSheetOpen && (
        <BlockTimeSheet
          schedules={schedules}
          initialDate={date}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
