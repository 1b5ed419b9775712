import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Schedule, useListBlockedTimes } from '../../services/api';
import { getToday } from '../../utils/calendar';
import { AppText, Card, CardSkeleton, ErrorNotice } from '../common';
import { BlockedTimeRow } from './BlockedTimeRow';
import { BlockTimeHeader } from './BlockTimeHeader';

export function BlockedTimesSection({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const query = useListBlockedTimes();
  const blockedTimes = query.data?.items.filter(({ scheduleId }) => scheduleId === schedule.id);
  return (
    <>
      <BlockTimeHeader
        title={t('schedule.blocks.title')}
        schedules={[schedule]}
        date={getToday()}
      />
      {query.isPending && <CardSkeleton cardCount={1} bodyHeight={0} />}
      {query.isLoadingError && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      {blockedTimes?.map(blockedTime => (
        <BlockedTimeRow key={blockedTime.id} blockedTime={blockedTime} />
      ))}
      {blockedTimes?.length === 0 && (
        <Card>
          <AppText color="textSecondary">{t('schedule.blocks.empty')}</AppText>
        </Card>
      )}
    </>
  );
}
