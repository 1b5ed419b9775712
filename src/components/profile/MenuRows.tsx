import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow, Stack } from '../common';
import { iconByMenuRoute, type MenuRoute } from './profileMenu';

export function MenuRows({ routes }: { routes: MenuRoute[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack $gap={8}>
      {routes.map(route => (
        <MenuRow
          key={route}
          icon={iconByMenuRoute[route]}
          title={t(`profile.menu.${route}`)}
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
        />
      ))}
    </Stack>
  );
}
