import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguagePicker } from '../../components/auth/LanguagePicker';
import {
  AppText,
  Header,
  IconTile,
  OptionRow,
  Row,
  Screen,
  SectionHeader,
  SegmentedControl,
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
    <Screen header={<Header title={t('profile.menu.Preferences')} />} footer={<DateExample />}>
      <SectionHeader title={t('profile.preferences.language')} />
      <LanguagePicker />
      <SectionHeader title={t('profile.preferences.calendar')} />
      <SegmentedControl
        options={CALENDARS.map(value => ({ value, label: t(`date.${value}.name`) }))}
        value={formatter.calendar}
        onChange={calendar => dispatch(preferencesChanged({ calendar }))}
      />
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
    </Screen>
  );
}

function DateExample(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatAlternateDateTime } = useFormatter();
  const instant = toInstant(getToday(), '10:00');
  return (
    <Stack accessible aria-live="polite" $gap={8}>
      <AppText preset="caption" color="textSecondary">
        {t('profile.preferences.example')}
      </AppText>
      <Row>
        <IconTile icon={CalendarClock} />
        <TitleBlock
          title={`${formatDate(instant)} · ${formatTime(instant)}`}
          subtitle={formatAlternateDateTime(instant)}
        />
      </Row>
    </Stack>
  );
}
