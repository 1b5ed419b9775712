import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../contexts/UserContext';
import { useFormatter } from '../../hooks/useFormatter';
import { type AdminUser, releasePhone } from '../../services/api';
import { formatPhone } from '../../utils/phone';
import {
  Button,
  Card,
  DetailRow,
  Notice,
  ReasonSheet,
  Row,
  Stack,
  Tag,
  TaggedTitle,
} from '../common';
import { Avatar } from '../profile/Avatar';
import { SuspensionButton } from './SuspensionButton';
import { useAdminWrite } from './useAdminWrite';

export function AccountCard({ account }: { account: AdminUser }): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatter();
  const isOwnAccount = useUser().id === account.id;
  const { phone, statusReason } = account;
  const subtitle = [t(`profile.role.${account.role}`), account.providerName].filter(Boolean);
  return (
    <Card>
      <Row>
        <Avatar name={account.fullName} />
        <TaggedTitle title={account.fullName} subtitle={subtitle.join(' · ')}>
          {account.status === 'suspended' && (
            <Tag label={t('admin.suspension.tag')} tone="failed" />
          )}
          {isOwnAccount && <Tag label={t('admin.accounts.you')} tone="accepted" />}
        </TaggedTitle>
      </Row>
      <Stack $gap={6}>
        <DetailRow
          icon={Phone}
          label={t('admin.phone')}
          value={phone ? formatPhone(phone) : t('admin.accounts.released')}
        />
        <DetailRow icon={Mail} label={t('auth.email')} value={account.email} />
        <DetailRow
          icon={CalendarDays}
          label={t('admin.accounts.joined')}
          value={formatFullDate(account.createdAt)}
        />
      </Stack>
      {statusReason ? (
        <Notice tone="neutral" message={t('auth.application.reason', { reason: statusReason })} />
      ) : null}
      {phone !== null && !isOwnAccount && (
        <Row $gap={8}>
          <ReleasePhoneButton userId={account.id} phone={phone} />
          <SuspensionButton account={account} />
        </Row>
      )}
    </Card>
  );
}

function ReleasePhoneButton({ userId, phone }: { userId: string; phone: string }): ReactElement {
  const { t } = useTranslation();
  const completeWrite = useAdminWrite();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('admin.accounts.release');
  return (
    <>
      <Button
        isCompact
        flex={1}
        variant="outline"
        label={label}
        accessibilityHint={formatPhone(phone)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('admin.accounts.releaseTitle', { phone: formatPhone(phone) })}
          message={t('admin.accounts.releaseMessage')}
          submitLabel={label}
          onSubmit={reason =>
            completeWrite(releasePhone(userId, { reason }), t('admin.audit.action.phone_released'))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
