import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Screen, SectionHeader, Stack } from '../../components/common';
import { IdentityHeader } from '../../components/profile/IdentityHeader';
import { iconByMenuRoute, listMenuSections } from '../../components/profile/profileMenu';
import { SignOutButton } from '../../components/profile/SignOutButton';
import { useUser } from '../../contexts/UserContext';

/** The last tab of every role. */
export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  return (
    <Screen header={<IdentityHeader user={user} />}>
      {listMenuSections(user).map(({ name, routes }) => (
        <Stack key={name} $gap={8}>
          <SectionHeader title={t(`profile.section.${name}`)} />
          {routes.map(route => (
            <MenuRow
              key={route}
              icon={iconByMenuRoute[route]}
              title={t(`profile.menu.${route}`)}
              onPress={() => navigation.dispatch(CommonActions.navigate(route))}
            />
          ))}
        </Stack>
      ))}
      <SignOutButton />
    </Screen>
  );
}
