import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { colors } from '../../styles/theme';
import { AppText, Band, Stack } from '../common';

/** A slot in both calendars and on both clocks, because a misread hour costs the appointment. */
export function SlotBand({ slotStart }: { slotStart: string }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Band accessible>
      <Clock size={22} color={colors.primary} />
      <Stack $fill $gap={0}>
        <AppText preset="label">
          {t('appointment.dateAtTime', {
            date: formatter.formatDate(slotStart),
            time: formatter.formatTime(slotStart),
          })}
        </AppText>
        <AppText preset="caption" color="textSecondary">
          {formatter.formatAlternateDateTime(slotStart)}
        </AppText>
      </Stack>
    </Band>
  );
}
