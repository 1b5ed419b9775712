import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '../../components/auth/LanguagePicker';
import {
  Card,
  Header,
  IconTile,
  OptionRow,
  Row,
  Screen,
  SectionHeader,
  Stack,
  TitleBlock,
} from '../../components/common';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppDispatch } from '../../store';
import { preferencesChanged } from '../../store/preferencesSlice';
import { type CalendarName, getToday, toInstant } from '../../utils/calendar';
import type { ClockName } from '../../utils/dateFormatter';

const CALENDARS: CalendarName[] = ['ethiopian', 'gregorian'];
const CLOCKS: ClockName[] = ['ethiopian', 'international'];

export function PreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  return (
    <Screen header={<Header title={t('profile.menu.Preferences')} />}>
      <SectionHeader title={t('profile.preferences.language')} />
      <LanguagePicker />
      <SectionHeader title={t('profile.preferences.calendar')} />
      <Stack role="radiogroup" $gap={8}>
        {CALENDARS.map(calendar => (
          <OptionRow
            key={calendar}
            title={t(`date.${calendar}.name`)}
            subtitle={formatter.formatFullDate(getToday(), calendar)}
            isSelected={calendar === formatter.calendar}
            onPress={() => dispatch(preferencesChanged({ calendar }))}
          />
        ))}
      </Stack>
      <SectionHeader title={t('profile.preferences.clock')} />
      <Stack role="radiogroup" $gap={8}>
        {CLOCKS.map(clock => (
          <OptionRow
            key={clock}
            title={t(`profile.preferences.${clock}.name`)}
            subtitle={t(`profile.preferences.${clock}.hint`)}
            isSelected={clock === formatter.clock}
            onPress={() => dispatch(preferencesChanged({ clock }))}
          />
        ))}
      </Stack>
      <SectionHeader title={t('profile.preferences.example')} />
      <DateExample />
    </Screen>
  );
}

function DateExample(): ReactElement {
  const { formatDate, formatTime, formatAlternateDateTime } = useFormatter();
  const instant = toInstant(getToday(), '10:00');
  return (
    <Card>
      <Row accessible aria-live="polite">
        <IconTile icon={CalendarClock} />
        <TitleBlock
          title={`${formatDate(instant)} · ${formatTime(instant)}`}
          subtitle={formatAlternateDateTime(instant)}
        />
      </Row>
    </Card>
  );
}
