import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCardAction } from '../../hooks/useCardAction';
import { useFormatter } from '../../hooks/useFormatter';
import { SCHEDULE_PATHS } from '../../hooks/useScheduleWrites';
import { type BlockedTime, deleteBlockedTime, type Schedule } from '../../services/api';
import { spacing } from '../../styles/theme';
import { formatBlockedRange } from '../../utils/blockedTimes';
import { getScheduleName } from '../../utils/schedules';
import { Card, IconButton, IconTile, TitleBlock } from '../common';

interface BlockedTimeRowProps {
  blockedTime: BlockedTime;
  /** Named in a list that mixes schedules. */
  schedule?: Schedule;
  /** True under a heading that names the date. */
  isDateImplied?: boolean;
}

export function BlockedTimeRow({
  blockedTime,
  schedule,
  isDateImplied,
}: BlockedTimeRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reason = blockedTime.reason || t('schedule.blocks.blocked');
  const range = formatBlockedRange(formatter, blockedTime);
  const unblock = useCardAction({
    sendRequest: () => deleteBlockedTime(blockedTime.id),
    confirmation: {
      title: t('schedule.blocks.unblockTitle'),
      message: range,
      confirmLabel: t('schedule.blocks.unblock'),
    },
    successMessage: t('common.saved'),
    stalePaths: SCHEDULE_PATHS,
  });
  return (
    <Card style={styles.card}>
      <IconTile icon={CalendarOff} tone="neutral" size={36} />
      <TitleBlock
        preset="button"
        title={schedule ? `${getScheduleName(schedule)} · ${reason}` : reason}
        subtitle={formatBlockedRange(formatter, blockedTime, { isDateImplied })}
      />
      <IconButton
        icon={Trash}
        color="textSecondary"
        label={`${t('schedule.blocks.unblock')}: ${range}`}
        isBusy={unblock.isPending}
        onPress={unblock.run}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.gap, paddingRight: 4 },
});
