import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/RuntimeContext';
import { usePermission } from '../../hooks/usePermission';
import { useAppDispatch, useAppSelector } from '../../store';
import { preferencesChanged } from '../../store/preferencesSlice';
import { spacing } from '../../styles/theme';
import { Card, IconTile, PermissionNotice, SwitchRow } from '../common';

/** Lets a provider hear requests with the screen locked. It needs Android's foreground service. */
export function OnDutySwitch(): ReactElement | null {
  const { t } = useTranslation();
  const { foregroundService } = useServices();
  const dispatch = useAppDispatch();
  const isOnDuty = useAppSelector(state => state.preferences.isOnDuty);
  const { status = 'granted', requestPermission } = usePermission('notifications');
  if (!foregroundService.isSupported) {
    return null;
  }

  function handleChange(isOn: boolean): void {
    dispatch(preferencesChanged({ isOnDuty: isOn }));
    if (isOn) {
      requestPermission();
    }
  }

  const lacksPermission = isOnDuty && status !== 'granted';
  const canRing = isOnDuty && !lacksPermission;
  return (
    <Card style={styles.card}>
      <SwitchRow
        title={t('inbox.onDuty.title')}
        subtitle={
          lacksPermission ? undefined : t(isOnDuty ? 'inbox.onDuty.on' : 'inbox.onDuty.off')
        }
        leading={
          <IconTile
            icon={canRing ? BellRing : BellOff}
            size={36}
            tone={canRing ? 'done' : 'neutral'}
          />
        }
        isOn={isOnDuty}
        onChange={handleChange}
      />
      {lacksPermission && <PermissionNotice permission="notifications" />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.gap } });
