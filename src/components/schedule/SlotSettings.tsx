import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAlerts } from '../../contexts/AlertContext';
import { useStoreSchedule } from '../../hooks/useScheduleWrites';
import { type Schedule, updateSchedule } from '../../services/api';
import { spacing } from '../../styles/theme';
import { listSlotLengths } from '../../utils/schedules';
import { Card, IconTile, MenuRow, SectionHeader, SwitchRow } from '../common';
import { SlotLengthSheet } from './SlotLengthSheet';

/** A schedule's slot length and instant confirmation. */
export function SlotSettings({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('schedule.appointments')} />
      {schedule.hours.length > 0 && <SlotLengthRow schedule={schedule} />}
      <InstantConfirmationSwitch key={schedule.id} schedule={schedule} />
    </>
  );
}

function SlotLengthRow({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lengths = listSlotLengths(schedule.hours).map(count => t('date.minutes', { count }));
  return (
    <>
      <MenuRow
        icon={Timer}
        title={t('schedule.slotLength.title')}
        subtitle={lengths.join(', ')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SlotLengthSheet schedule={schedule} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function InstantConfirmationSwitch({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const { showError } = useAlerts();
  const storeSchedule = useStoreSchedule();
  const mutation = useMutation({
    mutationFn: (instantConfirmation: boolean) =>
      updateSchedule(schedule.id, { instantConfirmation }),
    onSuccess: storeSchedule,
    onError: showError,
  });
  return (
    <Card style={styles.card}>
      <SwitchRow
        leading={<IconTile icon={Zap} size={36} />}
        title={t('schedule.instantConfirmation.title')}
        subtitle={t('schedule.instantConfirmation.hint')}
        isOn={mutation.isPending ? mutation.variables : schedule.instantConfirmation}
        isDisabled={mutation.isPending}
        onChange={mutation.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.gap } });
