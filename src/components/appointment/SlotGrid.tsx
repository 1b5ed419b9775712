import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';
import { DAY_PERIODS, getDayPeriod } from '../../utils/dateFormatter';
import { AppText, Card, Row, Stack } from '../common';
import { SlotChip } from './SlotChip';

const iconByPeriod = { night: Moon, morning: Sunrise, afternoon: Sun, evening: Sunset };

interface SlotGridProps {
  slotStarts: string[];
  value: string | undefined;
  onChange(slotStart: string): void;
}

/** One day's slots, grouped by the period of the day. */
export function SlotGrid({ slotStarts, value, onChange }: SlotGridProps): ReactElement {
  const { t } = useTranslation();
  const periods = slotStarts.map(getDayPeriod);
  const groups = DAY_PERIODS.map(period => ({
    title: t(`appointment.periods.${period}`),
    PeriodIcon: iconByPeriod[period],
    starts: slotStarts.filter((_start, index) => periods[index] === period),
  })).filter(({ starts }) => starts.length > 0);
  return (
    <Card>
      {groups.map(({ title, PeriodIcon, starts }) => (
        <Stack key={title} role="radiogroup" aria-label={title} $gap={10}>
          <Row $gap={10}>
            <PeriodIcon size={18} color={colors.primary} />
            <AppText preset="label">{title}</AppText>
          </Row>
          <View style={styles.grid}>
            {starts.map(start => (
              <View key={start} style={styles.cell}>
                <SlotChip
                  slotStart={start}
                  isSelected={start === value}
                  onPress={() => onChange(start)}
                />
              </View>
            ))}
          </View>
        </Stack>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10, marginHorizontal: -4 },
  cell: { width: '33.33%', flexDirection: 'row', paddingHorizontal: 4 },
});
