import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  Header,
  IconTile,
  Notice,
  OptionRow,
  PermissionNotice,
  Row,
  Screen,
  SectionHeader,
  Stack,
  TitleBlock,
} from '../../components/common';
import { usePermission } from '../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../store';
import { preferencesChanged } from '../../store/preferencesSlice';
import { LEAD_MINUTES_OPTIONS } from '../../utils/reminders';

export function ReminderSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedLeadMinutes = useAppSelector(state => state.preferences.reminderLeadMinutes);
  return (
    <Screen header={<Header title={t('inbox.settings.title')} />}>
      <PermissionState />
      <Card>
        <Row>
          <IconTile icon={AlarmClock} />
          <TitleBlock
            title={t('inbox.settings.dayBefore')}
            subtitle={t('inbox.settings.dayBeforeHint')}
          />
        </Row>
      </Card>
      <SectionHeader title={t('inbox.settings.secondReminder')} />
      <Stack role="radiogroup" aria-label={t('inbox.settings.secondReminder')} $gap={8}>
        {LEAD_MINUTES_OPTIONS.map(reminderLeadMinutes => (
          <OptionRow
            key={reminderLeadMinutes}
            title={t('inbox.settings.leadTime', { hours: reminderLeadMinutes / 60 })}
            isSelected={reminderLeadMinutes === selectedLeadMinutes}
            onPress={() => dispatch(preferencesChanged({ reminderLeadMinutes }))}
          />
        ))}
      </Stack>
      <AppText color="textSecondary">{t('inbox.settings.privacy')}</AppText>
    </Screen>
  );
}

function PermissionState(): ReactElement | null {
  const { t } = useTranslation();
  const { status, requestPermission } = usePermission('notifications');
  switch (status) {
    case 'granted':
      return <Notice tone="done" icon={BellRing} message={t('inbox.settings.granted')} />;
    case 'denied':
      return (
        <Notice
          tone="waiting"
          icon={BellOff}
          message={t('inbox.settings.denied')}
          action={{ label: t('inbox.settings.allow'), onPress: requestPermission }}
        />
      );
    case 'blocked':
      return <PermissionNotice permission="notifications" />;
    default:
      return null;
  }
}
