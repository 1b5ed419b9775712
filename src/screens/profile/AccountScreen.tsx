import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Divider,
  Header,
  MenuRow,
  Row,
  Screen,
  Stack,
  TitleBlock,
} from '../../components/common';
import { Avatar } from '../../components/profile/Avatar';
import { DeleteAccountRow } from '../../components/profile/DeleteAccountRow';
import { EmailSheet } from '../../components/profile/EmailSheet';
import { NameSheet } from '../../components/profile/NameSheet';
import { PasswordSheet } from '../../components/profile/PasswordSheet';
import { useUser } from '../../contexts/UserContext';
import { formatPhone } from '../../utils/phone';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [openSheet, setOpenSheet] = useState<'name' | 'email' | 'password' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen header={<Header title={t('profile.menu.Account')} />}>
      <Card>
        <Row>
          <Avatar name={user.fullName} />
          <TitleBlock title={formatPhone(user.phone)} subtitle={t('profile.account.phoneHint')} />
        </Row>
      </Card>
      <Stack $gap={8}>
        <MenuRow
          icon={UserRound}
          title={t('auth.fullName')}
          subtitle={user.fullName}
          onPress={() => setOpenSheet('name')}
        />
        <MenuRow
          icon={Mail}
          title={t('auth.email')}
          subtitle={user.email}
          onPress={() => setOpenSheet('email')}
        />
        <MenuRow
          icon={KeyRound}
          title={t('profile.account.changePassword')}
          onPress={() => setOpenSheet('password')}
        />
      </Stack>
      <Divider />
      <DeleteAccountRow />
      {openSheet === 'name' && <NameSheet onClose={closeSheet} />}
      {openSheet === 'email' && <EmailSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </Screen>
  );
}
