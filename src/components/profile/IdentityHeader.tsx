import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '../../services/api';
import { formatPhone } from '../../utils/phone';
import { AppText, GradientHeader, IconButton, Row, Stack } from '../common';
import { Avatar } from './Avatar';

export function IdentityHeader({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const businessName = user.role === 'provider' ? user.provider?.name : undefined;
  return (
    <GradientHeader>
      <Row>
        <Avatar isLarge name={user.fullName} />
        <Stack $fill $gap={0}>
          <AppText role="heading" preset="title" color="onPrimary" numberOfLines={2}>
            {user.fullName}
          </AppText>
          {user.role !== 'client' && (
            <AppText preset="label" color="onPrimary" numberOfLines={1}>
              {businessName ?? t(`profile.role.${user.role}`)}
            </AppText>
          )}
          <AppText color="onPrimary">{formatPhone(user.phone)}</AppText>
        </Stack>
        <IconButton
          icon={Pencil}
          color="onPrimary"
          label={t('profile.account.edit')}
          onPress={() => navigation.navigate('Account')}
        />
      </Row>
    </GradientHeader>
  );
}
