import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SectionHeader, Stack } from '../../components/common';
import { IdentityHeader } from '../../components/profile/IdentityHeader';
import { MenuRows } from '../../components/profile/MenuRows';
import { listMenuSections } from '../../components/profile/profileMenu';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useUser } from '../../contexts/UserContext';

/** The last tab of every role. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Screen header={<IdentityHeader user={user} />}>
      {listMenuSections(user).map(({ name, routes }) => (
        <Stack key={name} $gap={8}>
          <SectionHeader title={t(`profile.section.${name}`)} />
          <MenuRows routes={routes} />
        </Stack>
      ))}
      <SignOutButton />
    </Screen>
  );
}
