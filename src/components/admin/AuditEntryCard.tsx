import Ban from 'lucide-react-native/icons/ban';
import Banknote from 'lucide-react-native/icons/banknote';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { AuditAction, AuditEntry } from '../../services/api';
import type { Tone } from '../../styles/theme';
import { AppText, Card, type Icon, IconTile, Row, Stack } from '../common';

const tileByAction: Record<AuditAction, { icon: Icon; tone: Tone }> = {
  provider_approved: { icon: Check, tone: 'done' },
  provider_rejected: { icon: X, tone: 'failed' },
  driver_approved: { icon: Check, tone: 'done' },
  driver_rejected: { icon: X, tone: 'failed' },
  account_suspended: { icon: Ban, tone: 'failed' },
  account_reinstated: { icon: RotateCcw, tone: 'accepted' },
  phone_released: { icon: PhoneOff, tone: 'waiting' },
  report_closed: { icon: Flag, tone: 'neutral' },
  report_reopened: { icon: Flag, tone: 'waiting' },
  fare_changed: { icon: Banknote, tone: 'primary' },
};

export function AuditEntryCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatter();
  const subject = entry.fareSettings
    ? t('admin.audit.fare', {
        baseFare: formatMoney(entry.fareSettings.baseFare),
        perKmRate: formatMoney(entry.fareSettings.perKmRate),
      })
    : entry.subjectName || t('profile.deletedAccount');
  return (
    <Card>
      <Row accessible $align="flex-start">
        <IconTile size={36} {...tileByAction[entry.action]} />
        <Stack $fill $gap={2}>
          <AppText preset="heading">{t(`admin.audit.action.${entry.action}`)}</AppText>
          <AppText preset="label">{subject}</AppText>
          {entry.reason ? (
            <AppText color="textSecondary">
              {t('auth.application.reason', { reason: entry.reason })}
            </AppText>
          ) : null}
          <Row $spread $wrap $gap={2}>
            <AppText preset="caption" color="textSecondary">
              {entry.adminName || t('profile.deletedAccount')}
            </AppText>
            <AppText preset="caption" color="textSecondary">
              {formatDateTime(entry.createdAt)}
            </AppText>
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
